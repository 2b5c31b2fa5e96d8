import type { AiParams, DiagramType } from '@folio/contract/relay/ai-requests';
import * as v from 'valibot';
import { Refusal } from '../refusal';

/** `id` is the paragraph's line in the request's text. */
export interface NumberedParagraph {
  id: number;
  text: string;
}

/** All that comes from the user. The model gets it as JSON, apart from the instructions. */
export type Material =
  | ({ task: 'translate'; paragraphs: NumberedParagraph[] } & AiParams<'translate'>)
  | ({ task: 'slides'; topic: string } & AiParams<'slides'>)
  | { task: DiagramType; text: string }
  | { task: 'polish'; paragraphs: NumberedParagraph[] }
  | ({ task: 'check'; paragraphs: NumberedParagraph[] } & AiParams<'check'>);

export interface Question {
  /** A constant of the relay's. Nothing from a request is ever written into it. */
  instructions: string;
  material: Material;
  answerSchema: v.GenericSchema;
}

export interface Model {
  /** Gives the model's answer as JSON text, or throws a Refusal. */
  answer: (question: Question, signal: AbortSignal) => Promise<string>;
}

/** Puts a question to the model, and gives its answer once that fits the schema. */
export type Ask = <Schema extends v.GenericSchema>(
  question: Question & { answerSchema: Schema },
) => Promise<v.InferOutput<Schema>>;

export function askerOf(model: Model, signal: AbortSignal): Ask {
  return async (question) => {
    const text = await model.answer(question, signal);
    if (signal.aborted) throw callerHungUp();

    const json = v.safeParse(v.pipe(v.string(), v.parseJson()), text);
    if (!json.success) throw unusableAnswer('it is not JSON');
    const answer = v.safeParse(question.answerSchema, json.output);
    if (!answer.success) throw unusableAnswer('it has the wrong shape');
    return answer.output;
  };
}

/** `reason` is logged, so it is always a constant. */
export function unusableAnswer(reason: string): Refusal {
  return new Refusal('aiFailed', { message: `AI gave no usable answer (${reason}), try again` });
}

export function callerHungUp(): Refusal {
  return new Refusal('jobClosed', { message: 'The caller hung up' });
}
