import type {CoachEngine} from './coachEngine';
import type {EndpointSettings} from './languageModel/chatCompletions';
import {createLanguageModelEngine} from './languageModel/languageModelEngine';
import {createRuleBasedEngine} from './rules/ruleBasedEngine';

const LOOPBACK_HOSTNAMES = ['127.0.0.1', 'localhost', '[::1]'];

/** Returns the language-model engine if `settings.url` is set, and the rule-based one otherwise. */
export function createCoachEngine(settings: EndpointSettings): CoachEngine {
  if (settings.url === '') {
    return createRuleBasedEngine();
  }
  const {protocol, hostname} = new URL(settings.url);
  if (protocol !== 'https:' && !LOOPBACK_HOSTNAMES.includes(hostname)) {
    throw new Error(`COACH_MODEL_URL must use https:, received ${protocol}`);
  }
  if (settings.model === '') {
    throw new Error('COACH_MODEL_NAME must be set together with COACH_MODEL_URL');
  }
  return createLanguageModelEngine(settings);
}
