import type * as z from 'zod';

function standingOf(setting: z.ZodType): string {
  const {success, data} = setting.safeParse(undefined);
  if (!success) return 'required';
  return data === undefined ? 'optional' : `default: ${String(data)}`;
}

/** The end of a command's --help. */
export function settingsHelp({shape}: {shape: Record<string, z.ZodType>}): string {
  const width = Math.max(...Object.keys(shape).map(name => name.length));
  const lines = Object.entries(shape).map(
    ([name, setting]) => `  ${name.padEnd(width)}  ${setting.description} (${standingOf(setting)})`,
  );
  return ['', 'Environment variables:', ...lines].join('\n');
}
