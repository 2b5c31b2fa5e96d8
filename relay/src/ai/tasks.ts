import { aiParamsSchemas, type AiFeature, type AiRequest } from '@folio/contract/relay/ai-requests';
import type { AiResult } from '@folio/contract/relay/ai-results';
import type { GenericSchema } from 'valibot';
import { parseInput } from '../refusal';
import { check } from './features/check';
import { drawDiagram } from './features/diagram';
import { polish } from './features/polish';
import { outlineSlides } from './features/slides';
import { translate } from './features/translate';
import type { Ask } from './model';

type Task = (ask: Ask) => Promise<AiResult<AiFeature>>;

/** Checks the feature's params now, so that a bad request is refused before it touches the quota. */
export function prepareTask(feature: AiFeature, request: AiRequest): Task {
  function task<Params>(
    schema: GenericSchema<unknown, Params>,
    run: (ask: Ask, text: string, params: Params) => ReturnType<Task>,
  ): Task {
    const params = parseInput(schema, request.params);
    return (ask) => run(ask, request.text, params);
  }

  switch (feature) {
    case 'translate':
      return task(aiParamsSchemas.translate, translate);
    case 'slides':
      return task(aiParamsSchemas.slides, outlineSlides);
    case 'diagram':
      return task(aiParamsSchemas.diagram, drawDiagram);
    case 'polish':
      return task(aiParamsSchemas.polish, polish);
    case 'check':
      return task(aiParamsSchemas.check, check);
  }
}
