import { createTestPorts } from './ports';

/** An SQL port whose commits wait from `pauseCommits` until the function that it returns is called. */
export function createPausableSql() {
  const { sql } = createTestPorts();
  let resumed = Promise.resolve();
  return {
    ...sql,
    async openDatabase(name) {
      const database = await sql.openDatabase(name);
      return {
        ...database,
        executeTransaction: (statements) =>
          resumed.then(() => database.executeTransaction(statements)),
      };
    },
    pauseCommits() {
      let resumeCommits;
      resumed = new Promise((resolve) => (resumeCommits = resolve));
      return resumeCommits;
    },
  };
}
