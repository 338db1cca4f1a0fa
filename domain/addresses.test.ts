import { getFullAddress, splitAddress } from './addresses';

describe('splitAddress', () => {
  it.each([
    ['Kaistrasse 1', 'Kaistrasse 1', 'Hamburg'],
    ['Kaistrasse 1, 20457 Hamburg', 'Kaistrasse 1', '20457 Hamburg'],
    ['Kaistrasse 1, Gate 3', 'Kaistrasse 1, Gate 3', 'Hamburg'],
    ['Kaistrasse 1, 20457 Hamburg, Germany', 'Kaistrasse 1', '20457 Hamburg, Germany'],
    ['Kaistrasse 1, Hamburg-Altona', 'Kaistrasse 1', 'Hamburg-Altona'],
    ['Hall 3, Hamburger Strasse 5', 'Hall 3, Hamburger Strasse 5', 'Hamburg'],
    ['Hamburg Messe, Hall 3', 'Hamburg Messe, Hall 3', 'Hamburg'],
  ])('splits "%s" into "%s" and "%s"', (siteAddress, street, locality) => {
    expect(splitAddress({ siteAddress, siteCity: 'Hamburg' })).toEqual({ street, locality });
  });
});

describe('getFullAddress', () => {
  it.each(['Kaistrasse 1', 'Kaistrasse 1, Hamburg'])(
    'names the city of "%s" once',
    (siteAddress) => {
      expect(getFullAddress({ siteAddress, siteCity: 'Hamburg' })).toBe('Kaistrasse 1, Hamburg');
    },
  );

  it('omits an empty city', () => {
    expect(getFullAddress({ siteAddress: 'Kaistrasse 1', siteCity: '' })).toBe('Kaistrasse 1');
  });
});
