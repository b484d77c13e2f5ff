import {z} from 'zod/v3';

/** Two attempts must fit in the function's timeout of 120 s. */
const DEFAULT_TIMEOUT_MS = 50_000;
const CODE_FENCE = /^```(?:json)?|```$/g;

export interface EndpointSettings {
  /** The full address of a chat-completions endpoint. */
  url: string;
  model: string;
  apiKey: string;
  timeoutMs?: number;
}

export interface CompletionRequest {
  messages: {role: 'system' | 'user' | 'assistant'; content: string}[];
  schemaName: string;
  jsonSchema: object;
}

const completionSchema = z.object({
  choices: z.array(z.object({message: z.object({content: z.string()})})).nonempty(),
});

/** Returns the parsed JSON of one completion. An endpoint may ignore `jsonSchema`. */
export async function requestJsonCompletion(
  {url, model, apiKey, timeoutMs = DEFAULT_TIMEOUT_MS}: EndpointSettings,
  {messages, schemaName, jsonSchema}: CompletionRequest,
): Promise<unknown> {
  const response = await fetch(url, {
    method: 'POST',
    headers: {'Content-Type': 'application/json', Authorization: `Bearer ${apiKey}`},
    body: JSON.stringify({
      model,
      messages,
      response_format: {
        type: 'json_schema',
        json_schema: {name: schemaName, strict: true, schema: jsonSchema},
      },
    }),
    redirect: 'error',
    signal: AbortSignal.timeout(timeoutMs),
  });
  if (!response.ok) {
    await response.body?.cancel();
    throw new Error(`The chat-completions endpoint returned status ${response.status}`);
  }
  const {content} = completionSchema.parse(await response.json()).choices[0].message;
  // A strict schema has nullable fields where the models have optional ones.
  return JSON.parse(content.trim().replace(CODE_FENCE, ''), (_key, value) => value ?? undefined);
}
