import { deleteDoc, doc, getDoc, setDoc, updateDoc } from 'firebase/firestore';

/** Declares the tests of a document that only functions write and only `readers` read. */
export function describeServerDocument(rules, { path, data, readers }) {
  describe(`${path}`, () => {
    beforeEach(() => rules.seedDocuments({ [path]: data }));

    test(`is readable by ${readers.join(', ') || 'no client'}`, async () => {
      expect(await rules.listAllowedActors((db) => getDoc(doc(db, path)))).toEqual(readers);
    });

    test.each([
      ['created', (db) => setDoc(doc(db, `${path}Copy`), data)],
      ['updated', (db) => updateDoc(doc(db, path), data)],
      ['deleted', (db) => deleteDoc(doc(db, path))],
    ])('cannot be %s by any client', async (_operationName, operate) => {
      expect(await rules.listAllowedActors(operate)).toEqual([]);
    });
  });
}
