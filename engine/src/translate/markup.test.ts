import { unclearFailures } from '@folio/test/engine/unclear-failures';
import { textMutations } from '@folio/test/fixtures/mutations';
import { markUp } from './markup';
import { styledTextOf } from './styled-text';

test('markup that comes back changed is refused, or gives each hidden figure back once', async () => {
  const sentence = styledTextOf([
    { text: 'Pay €224.72 to A & B ', style: 0 },
    { text: 'by 05.03.2027', style: 1 },
  ]);
  const { markup, restore } = markUp(sentence, 'tags');
  function restoreAndCount(translation: string) {
    const { text } = restore(translation) ?? sentence;
    expect(text.match(/€224\.72|05\.03\.2027/g)?.sort()).toEqual(['05.03.2027', '€224.72']);
  }

  expect(await unclearFailures(textMutations(markup), restoreAndCount, 100)).toEqual([]);
});
