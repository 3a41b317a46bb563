export function reportFailure({message, code}: NodeJS.ErrnoException): void {
  console.error(code === 'EADDRINUSE' ? `${message}\nSet PORT to a free port.` : message || code);
  process.exitCode = 1;
}
