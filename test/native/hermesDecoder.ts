// The decoder picks its code as it loads. Beside Node's Buffer it would take Expo's TextDecoder, which
// knows only UTF-8, for Node's. It is loaded here as it is on Hermes.
beforeAll(() => {
  const { Buffer, HermesInternal } = globalThis;
  Object.assign(globalThis, { Buffer: undefined, HermesInternal: {} });
  jest.requireActual('@exodus/bytes/encoding-lite.js');
  Object.assign(globalThis, { Buffer, HermesInternal });
});
