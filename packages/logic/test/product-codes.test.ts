import { describe, expect, it } from 'vitest';
import { generateInStoreCode, parseProductCode } from '../src';

describe('parseProductCode', () => {
  it.each([
    { description: 'ISBN-13', input: '9780306406157', expectedCode: '9780306406157' },
    {
      description: 'prefix and hyphens',
      input: 'ISBN 978-0-306-40615-7',
      expectedCode: '9780306406157',
    },
    {
      description: 'full-width digits',
      input: '９７８４００４１６００４５',
      expectedCode: '9784004160045',
    },
    {
      description: 'ISBN-10 gets a new check digit',
      input: '7309044622',
      expectedCode: '9787309044621',
    },
    {
      description: 'ISBN-10 with lowercase x',
      input: '3-540-25756-x',
      expectedCode: '9783540257561',
    },
    {
      description: 'ISBN-10 that starts with 979',
      input: '9792234799',
      expectedCode: '9789792234794',
    },
    { description: '979 prefix is kept', input: '9791023500257', expectedCode: '9791023500257' },
    { description: 'recent 979-8 range', input: '9798833029008', expectedCode: '9798833029008' },
    {
      description: '5-digit price add-on',
      input: '978073520044951299',
      expectedCode: '9780735200449',
    },
    {
      description: '2-digit issue add-on',
      input: '977243456100612',
      expectedCode: '9772434561006',
    },
    {
      description: 'UPC-A as Android reports it',
      input: '050000463916',
      format: 'upc-a',
      expectedCode: '0050000463916',
    },
    {
      description: 'UPC-A as iOS reports it',
      input: '0050000463916',
      format: 'ean-13',
      expectedCode: '0050000463916',
    },
    { description: 'UPC-E', input: '00985234', format: 'upc-e', expectedCode: '0009800000524' },
    { description: 'EAN-8', input: '96385074', format: 'ean-8', expectedCode: '96385074' },
    {
      description: 'Japanese magazine, not an ISBN',
      input: '4910115880601',
      expectedCode: '4910115880601',
    },
    {
      description: 'ISBN-13 label',
      input: 'ISBN-13: 978-0-306-40615-7',
      expectedCode: '9780306406157',
    },
    {
      description: 'UPC-E that ends in 1',
      input: '04252614',
      format: 'upc-e',
      expectedCode: '0042100005264',
    },
    {
      description: 'UPC-E that ends in 6',
      input: '01234565',
      format: 'upc-e',
      expectedCode: '0012345000065',
    },
  ])('accepts $description', ({ input, format, expectedCode }) => {
    expect(parseProductCode(input, format)).toMatchObject({ isValid: true, code: expectedCode });
  });

  it.each([
    {
      description: 'acceptance check 4',
      input: '9780000000001',
      expectedError: 'invalid_check_digit',
    },
    {
      description: 'ISBN-10 with a wrong check digit',
      input: '0306406153',
      expectedError: 'invalid_check_digit',
    },
    {
      description: 'Japanese lower book barcode',
      input: '1920241008209',
      expectedError: 'price_code',
    },
    {
      description: 'rounded by a spreadsheet',
      input: '9.78031E+12',
      expectedError: 'invalid_format',
    },
    { description: 'too short', input: '2123714', expectedError: 'invalid_format' },
    { description: 'empty', input: '', expectedError: 'invalid_format' },
  ])('rejects $description', ({ input, expectedError }) => {
    expect(parseProductCode(input)).toEqual({ isValid: false, error: expectedError });
  });

  it('returns both readings of 8 digits without a format, EAN-8 first', () => {
    expect(parseProductCode('01234565').lookupCodes).toEqual(['01234565', '0012345000065']);
  });

  it('reads 8 digits as UPC-E when they are not a valid EAN-8', () => {
    expect(parseProductCode('04252614').code).toBe('0042100005264');
  });
});

describe('generateInStoreCode', () => {
  it('returns a valid EAN-13 with the prefix 20', () => {
    expect(parseProductCode(generateInStoreCode()).code).toMatch(/^20\d{11}$/);
  });
});
