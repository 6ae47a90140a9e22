import { parseCommand, UsageError, USAGE } from './node/command';
import { runCommand } from './node/runner';

async function main(): Promise<number> {
  const command = parseCommand(process.argv.slice(2));
  if (command === 'help') {
    console.log(USAGE);
    return 0;
  }
  let failed = false;
  // npm runs a script in the project's folder, and notes where it was called.
  for await (const line of runCommand(command, process.env.INIT_CWD ?? process.cwd())) {
    console.log(JSON.stringify(line));
    failed ||= !line.ok;
  }
  return failed ? 1 : 0;
}

main().then(
  code => (process.exitCode = code),
  (error: unknown) => {
    console.error(error instanceof UsageError ? `${error.message}\n\n${USAGE}` : error);
    process.exitCode = 2;
  }
);
