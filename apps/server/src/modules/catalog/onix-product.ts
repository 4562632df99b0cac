import { createBookRecord, type CatalogRecord } from './catalog-records';

export interface OnixElement {
  /** The reference name in lower case. */
  name: string;
  text: string;
  children: OnixElement[];
}

// The short tag of a composite is its reference name in lower case, so only data elements differ.
const REFERENCE_NAMES_BY_SHORT_TAG = new Map(
  Object.entries({
    a002: 'notificationtype',
    b004: 'isbn',
    b005: 'ean13',
    b028: 'distinctivetitle',
    b030: 'titleprefix',
    b031: 'titlewithoutprefix',
    b035: 'contributorrole',
    b036: 'personname',
    b037: 'personnameinverted',
    b039: 'namesbeforekey',
    b040: 'keynames',
    b047: 'corporatename',
    b067: 'subjectschemeidentifier',
    b070: 'subjectheadingtext',
    b079: 'imprintname',
    b081: 'publishername',
    b202: 'titletype',
    b203: 'titletext',
    b221: 'productidtype',
    b244: 'idvalue',
    b247: 'prefixtokey',
    b291: 'publishingrole',
    x409: 'titleelementlevel',
  }),
);

// Values from the ONIX code lists.
const ISBN_ID_TYPES = ['02', '03', '15'];
const DELETE_NOTIFICATION = '05';
const DISTINCTIVE_TITLE_TYPE = '01';
const PRODUCT_TITLE_LEVEL = '01';
const AUTHOR_ROLE = 'A01';
const MAIN_PUBLISHER_ROLE = '01';
const KEYWORD_SCHEME = '20';

export function getReferenceName(tagName: string): string {
  const localName = tagName.slice(tagName.indexOf(':') + 1).toLowerCase();
  return REFERENCE_NAMES_BY_SHORT_TAG.get(localName) ?? localName;
}

export function convertOnixProduct(product: OnixElement): CatalogRecord {
  if (getText(product, 'notificationtype') === DELETE_NOTIFICATION) {
    return { type: 'skipped', reason: 'deletion_notice' };
  }
  // ONIX 3.0 groups into blocks the elements that ONIX 2.1 puts directly in the product.
  const [description = product] = findChildren(product, 'descriptivedetail');
  const [publishing = product] = findChildren(product, 'publishingdetail');
  const identifiers = findChildren(product, 'productidentifier')
    .filter((identifier) => ISBN_ID_TYPES.includes(getText(identifier, 'productidtype')))
    .map((identifier) => getText(identifier, 'idvalue'));

  return createBookRecord({
    codes: [...identifiers, getText(product, 'ean13'), getText(product, 'isbn')],
    title: readTitle(description),
    author: readAuthors(description),
    publisher: readPublisher(publishing),
    category: readSubject(description),
  });
}

function readTitle(description: OnixElement): string {
  const titles = findChildren(description, 'titledetail', 'title');
  const title = findPreferred(titles, 'titletype', DISTINCTIVE_TITLE_TYPE) ?? description;
  const elements = findChildren(title, 'titleelement');
  const element = findPreferred(elements, 'titleelementlevel', PRODUCT_TITLE_LEVEL) ?? title;
  return (
    getText(element, 'titletext') ||
    getText(element, 'distinctivetitle') ||
    joinTexts(element, 'titleprefix', 'titlewithoutprefix')
  );
}

/** A book with no author is credited to the contributors in the first role, such as its editors. */
function readAuthors(description: OnixElement): string {
  const contributors = findChildren(description, 'contributor');
  const role = getText(
    findPreferred(contributors, 'contributorrole', AUTHOR_ROLE),
    'contributorrole',
  );
  return contributors
    .filter((contributor) => getText(contributor, 'contributorrole') === role)
    .map(readContributorName)
    .filter((name) => name !== '')
    .join(', ');
}

function readContributorName(contributor: OnixElement): string {
  const invertedName = getText(contributor, 'personnameinverted');
  return (
    getText(contributor, 'personname') ||
    invertedName.replace(/^([^,]+),\s*([^,]+)/, '$2 $1') ||
    joinTexts(contributor, 'namesbeforekey', 'prefixtokey', 'keynames') ||
    getText(contributor, 'corporatename')
  );
}

function readPublisher(publishing: OnixElement): string {
  const publishers = findChildren(publishing, 'publisher');
  const publisher = findPreferred(publishers, 'publishingrole', MAIN_PUBLISHER_ROLE) ?? publishing;
  const [imprint = publishing] = findChildren(publishing, 'imprint');
  return getText(publisher, 'publishername') || getText(imprint, 'imprintname');
}

function readSubject(description: OnixElement): string | undefined {
  return findChildren(description, 'mainsubject', 'subject')
    .filter((subject) => getText(subject, 'subjectschemeidentifier') !== KEYWORD_SCHEME)
    .map((subject) => getText(subject, 'subjectheadingtext'))
    .find((heading) => heading !== '');
}

function findChildren(parent: OnixElement, ...names: string[]): OnixElement[] {
  return parent.children.filter((child) => names.includes(child.name));
}

/** Returns the first of `elements` whose child `name` has `value`, or else the first. */
function findPreferred(
  elements: OnixElement[],
  name: string,
  value: string,
): OnixElement | undefined {
  return elements.find((element) => getText(element, name) === value) ?? elements[0];
}

function getText(parent: OnixElement | undefined, name: string): string {
  return parent?.children.find((child) => child.name === name)?.text.trim() ?? '';
}

function joinTexts(parent: OnixElement, ...names: string[]): string {
  return names
    .map((name) => getText(parent, name))
    .join(' ')
    .trim();
}
