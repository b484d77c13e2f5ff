import express from 'express';
import {createCoachEngine} from '../../functions/src/coach/createCoachEngine';
import {addCleanup} from '../support/cleanup';
import {startLoopbackServer} from './loopbackServer';

export type StubResponse = {content: string} | {status: number} | 'hang';

export function createJsonResponse(output: unknown): StubResponse {
  return {content: JSON.stringify(output)};
}

/** A one-block plan as a strict schema shapes it, with null for each absent field. */
export function createPlanOutput({exerciseId = 'goblet_squat', sessionCount = 3, sets = 3} = {}) {
  const absentFields = {seconds: null, distanceMeters: null, loadFactor: null};
  const tasks = [exerciseId, 'push_up'].map(id => ({
    exerciseId: id,
    sets,
    reps: 10,
    restSeconds: 90,
    ...absentFields,
  }));
  const sessions = Array.from({length: sessionCount}, (_, index) => ({
    name: `Day ${index + 1}`,
    tasks,
  }));
  return {blocks: [{name: 'Base', weekCount: 4, sessions}]};
}

/**
 * Starts a chat-completions endpoint on loopback for the current test, and returns an engine that
 * uses it. It answers with `responses` in order, and then repeats the last one.
 */
export async function startModelStub(...responses: StubResponse[]) {
  const requests = [];
  const app = express()
    .use(express.json({limit: '1mb'}))
    .post('/chat/completions', (request, response) => {
      const answer = responses[requests.length] ?? responses.at(-1);
      requests.push({authorization: request.headers.authorization, ...request.body});
      if (answer !== 'hang') {
        response
          .status(answer.status ?? 200)
          .json({choices: [{message: {content: answer.content}}]});
      }
    });
  const {baseUrl, close} = await startLoopbackServer(app);
  addCleanup(close);
  const engine = createCoachEngine({
    url: `${baseUrl}/chat/completions`,
    model: 'stub-model',
    apiKey: 'stub-key',
    timeoutMs: responses.includes('hang') ? 50 : undefined,
  });
  return {engine, requests};
}
