const mockLocale = { languageCode: 'en' };

jest.mock('expo-localization', () => {
  const getLocales = () => [{ ...mockLocale }];
  return { getLocales, useLocales: getLocales };
});

beforeEach(() => {
  mockLocale.languageCode = 'en';
});

module.exports = { deviceLocale: mockLocale };
