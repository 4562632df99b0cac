// ISO 4217 codes of circulating currencies, grouped by the number of decimal places.
const CODES_BY_DECIMAL_PLACES = {
  0: 'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF',
  2: `AED AFN ALL AMD AOA ARS AUD AWG AZN BAM BBD BDT BMD BND BOB BRL BSD BTN BWP BYN BZD CAD CDF
      CHF CNY COP CRC CUP CVE CZK DKK DOP DZD EGP ERN ETB EUR FJD FKP GBP GEL GHS GIP GMD GTQ GYD
      HKD HNL HTG HUF IDR ILS INR IRR JMD KES KGS KHR KPW KYD KZT LAK LBP LKR LRD LSL MAD MDL MGA
      MKD MMK MNT MOP MRU MUR MVR MWK MXN MYR MZN NAD NGN NIO NOK NPR NZD PAB PEN PGK PHP PKR PLN
      QAR RON RSD RUB SAR SBD SCR SDG SEK SGD SHP SLE SOS SRD SSP STN SVC SYP SZL THB TJS TMT TOP
      TRY TTD TWD TZS UAH USD UYU UZS VES WST XCD XCG YER ZAR ZMW ZWG`,
  3: 'BHD IQD JOD KWD LYD OMR TND',
};

const decimalPlacesByCode = new Map<string, number>();
for (const [decimalPlaces, codes] of Object.entries(CODES_BY_DECIMAL_PLACES)) {
  for (const code of codes.split(/\s+/)) decimalPlacesByCode.set(code, Number(decimalPlaces));
}

export const CURRENCY_CODES: readonly string[] = [...decimalPlacesByCode.keys()].sort();

export function isCurrencyCode(code: string): boolean {
  return decimalPlacesByCode.has(code);
}

export function getCurrencyDecimalPlaces(currency: string): number {
  const decimalPlaces = decimalPlacesByCode.get(currency);
  if (decimalPlaces === undefined) {
    throw new RangeError(`currency must be an ISO 4217 code, received ${currency}`);
  }
  return decimalPlaces;
}
