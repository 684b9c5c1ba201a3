import { closeSync, createWriteStream, openSync, readFileSync, type WriteStream } from 'node:fs';

const POLL_INTERVAL_MS = 500;
const ROUTINE_LINE_PATTERN =
  /^\s*$|verification passed|Running script|exited successfully|Cloud Functions triggers|Using node@|drop support for Java|Env variable override/;

interface EmulatorLog {
  /** The Firebase CLI inherits this stream's file descriptor. */
  stream: WriteStream;
  close(): void;
}

/**
 * Opens the log file and prints its notable lines as they arrive. The CLI cannot write to a pipe
 * instead: if this process were killed, EPIPE would crash the CLI before it stopped Java.
 */
export function openEmulatorLog(filePath: string): EmulatorLog {
  const stream = createWriteStream(filePath, { fd: openSync(filePath, 'w') });
  const readDescriptor = openSync(filePath, 'r');
  const timer = setInterval(printNewLines, POLL_INTERVAL_MS);

  function printNewLines(): void {
    for (const line of readFileSync(readDescriptor, 'utf8').split('\n')) {
      if (!ROUTINE_LINE_PATTERN.test(line)) console.error(line);
    }
  }

  return {
    stream,
    close() {
      clearInterval(timer);
      printNewLines();
      stream.close();
      closeSync(readDescriptor);
    },
  };
}
