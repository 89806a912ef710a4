/** A PDF port that records its documents. `test/unit/reports` tests the real renderer. */
export const createTestExportPorts = () => ({
  pdf: {
    renderDocument: jest.fn(async () => ({ bytes: new Uint8Array(), missingCharacters: [] })),
  },
});
