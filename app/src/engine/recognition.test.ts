import { inputFile, outputFolder } from '@folio/contract/engine/files';
import { answerRecognition } from './recognition';

const grants = [inputFile('documents/1/file.pdf'), outputFolder('out')];

function setUp(recognize = async () => []) {
  const files = { remove: jest.fn() };
  const { give } = answerRecognition({ textRecognizer: { recognize }, files });
  return { files, askToRead: (path: string) => give({ path }, grants) };
}

test('a picture is removed as soon as it has been read', async () => {
  const { files, askToRead } = setUp();

  await askToRead('out/page.jpg');

  expect(files.remove).toHaveBeenCalledWith('out/page.jpg');
});

test('a picture that could not be read is removed too', async () => {
  const { files, askToRead } = setUp(() => Promise.reject(new Error('No model')));

  await expect(askToRead('out/page.jpg')).rejects.toMatchObject({ code: 'recognitionFailed' });

  expect(files.remove).toHaveBeenCalledWith('out/page.jpg');
});

test('a file outside the call’s output folder is refused and stays', async () => {
  const { files, askToRead } = setUp();

  await expect(askToRead('documents/1/file.pdf')).rejects.toMatchObject({ code: 'accessDenied' });

  expect(files.remove).not.toHaveBeenCalled();
});
