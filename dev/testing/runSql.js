import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { getServerToolPath } from '../scripts/serverTools';

// The server's own driver reads a database URL exactly as the server does.
const PYTHON_PROGRAM = `
import json, sys, psycopg
url, statement, parameters = sys.argv[1:]
with psycopg.connect(url, row_factory=psycopg.rows.dict_row) as connection:
    cursor = connection.execute(statement, json.loads(parameters))
    print(json.dumps(cursor.fetchall() if cursor.description else [], default=str))
`;

/**
 * Runs `statement`, with %s placeholders, on the test database. Resolves to its
 * rows, or rejects with PostgreSQL's message.
 */
export async function runSql(statement, parameters = null) {
  try {
    const { stdout } = await promisify(execFile)(getServerToolPath('python'), [
      '-c',
      PYTHON_PROGRAM,
      process.env.TEST_DATABASE_URL,
      statement,
      JSON.stringify(parameters),
    ]);
    return JSON.parse(stdout);
  } catch (error) {
    throw new Error(error.stderr);
  }
}
