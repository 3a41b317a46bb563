import {clientEventSchema, clientIdSchema, type ClientEvent, type ServerEvent} from '@carpool/core';
import * as z from 'zod';

type Refusal = Extract<ServerEvent, {type: 'error'}>;

const namedSchema = z.object({clientId: clientIdSchema});

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** A frame's event, or the refusal to send back, naming the message where it can. */
export function parseFrame(text: string): ClientEvent | Refusal {
  const json = parseJson(text);
  const {data, error} = clientEventSchema.safeParse(json);
  return (
    data ?? {
      type: 'error',
      code: 'invalid',
      message: error.issues[0]?.message ?? 'Check what you sent',
      clientId: namedSchema.safeParse(json).data?.clientId,
    }
  );
}
