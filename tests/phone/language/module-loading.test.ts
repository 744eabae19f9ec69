test("loading the app's modules words nothing, since no language is known yet", () => {
  const askedFrom: unknown[] = [];

  jest.isolateModules(() => {
    const { DEFAULT_LOCALE, setLocaleSource } = jest.requireActual("@/domain/language/locale");
    setLocaleSource(() => {
      askedFrom.push(new Error().stack);
      return DEFAULT_LOCALE;
    });
    jest.requireActual("@/app/app");
    jest.requireActual("@/device/phone/phone-device");
  });

  expect(askedFrom).toEqual([]);
});
