import { runMuxCommand } from './muxCommand';

// npm runs a script in the project's root and passes the caller's directory as INIT_CWD.
runMuxCommand(process.argv.slice(2), process.env.INIT_CWD ?? process.cwd()).catch((error: Error) => {
  console.error(`mux: ${error.message}`);
  process.exitCode = 1;
});
