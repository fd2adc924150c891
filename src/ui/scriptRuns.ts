import type { Script } from '@/design-system';

export interface ScriptRun {
  script: Script;
  text: string;
}

const DEVANAGARI = /[\u0900-\u097F]/;
const MALAYALAM = /[\u0D00-\u0D7F]/;
// A run keeps its joiners and the spaces and punctuation that follow it.
const RUN_PATTERN =
  /[\u0900-\u097F][\u0900-\u097F\u200C\u200D\s,.!?]*|[\u0D00-\u0D7F][\u0D00-\u0D7F\u200C\u200D\s,.!?]*|[^\u0900-\u097F\u0D00-\u0D7F]+/g;

export function detectScript(text: string): Script {
  if (MALAYALAM.test(text)) return 'malayalam';
  return DEVANAGARI.test(text) ? 'devanagari' : 'latin';
}

export function splitScriptRuns(text: string): ScriptRun[] {
  return (text.match(RUN_PATTERN) ?? []).map((run) => ({ script: detectScript(run), text: run }));
}
