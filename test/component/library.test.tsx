import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { WebView } from 'react-native-webview';

import { RichTextEditor } from '../../src/components/richText/RichTextEditor';
import { LessonMaterials } from '../../src/screens/library/LessonMaterials';
import { LibraryScreen } from '../../src/screens/library/LibraryScreen';
import { createPickedFile } from '../support/devicePorts';
import { createRecord } from '../support/records';
import { pressButton, pressControl, renderScreen } from '../support/render';

const VIDEO = createRecord('materials', { title: 'Fractions video', tags: ['Maths'] });
const QUIZ = createRecord('materials', { title: 'Cell quiz', tags: ['Biology'] });
const records = { materials: [VIDEO, QUIZ] };

describe('LibraryScreen', () => {
  test('an added file opens with its own bytes', async () => {
    const { ports } = await renderScreen(<LibraryScreen />);
    ports.filePicker.queuedFiles.push(createPickedFile('Exam.pdf', '%PDF', 'application/pdf'));
    await pressButton('Add material');
    await pressButton(/Add from files/);
    await pressButton(/^Exam/);

    await waitFor(() => expect(ports.viewer.openedFiles).toHaveLength(1));
    expect(Buffer.from(ports.viewer.openedFiles[0].bytes).toString()).toBe('%PDF');
  });

  test('a file that cannot be stored is reported and leaves no material', async () => {
    const { ports, loadRecords } = await renderScreen(<LibraryScreen />);
    ports.blobStore.writeBlob = () => Promise.reject(new Error('The disk is full'));
    ports.filePicker.queuedFiles.push(createPickedFile('Exam.pdf', '%PDF'));
    await pressButton('Add material');
    await pressButton(/Add from files/);

    expect(await screen.findByText(/The file could not be saved/)).toBeOnTheScreen();
    expect(await loadRecords('materials')).toEqual([]);
  });

  test('a denied camera offers to open the settings', async () => {
    const { ports } = await renderScreen(<LibraryScreen />);
    ports.camera.isDenied = true;
    await pressButton('Add material');
    await pressButton(/Add from camera/);

    expect(await screen.findByText('Allow access in settings')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
  });

  test('a tag filters the list', async () => {
    await renderScreen(<LibraryScreen />, { records });
    await pressControl('checkbox', 'Biology');

    expect(screen.getByText('Cell quiz')).toBeOnTheScreen();
    expect(screen.queryByText('Fractions video')).toBeNull();
  });

  test('saving includes a tag that was typed but not yet added', async () => {
    const { loadRecords } = await renderScreen(<LibraryScreen />, {
      records: { materials: [QUIZ] },
    });
    await pressButton('Edit Cell quiz');
    fireEvent.changeText(screen.getByLabelText('Title'), 'Cells');
    fireEvent.changeText(screen.getByLabelText('New tag'), 'Year 7');
    await pressButton('Save');

    await screen.findByText('Cells');
    expect(await loadRecords('materials')).toMatchObject([{ tags: ['Biology', 'Year 7'] }]);
  });

  test('the in-use warning counts the lessons of an archived class', async () => {
    const lessons = ['2027-01-04', '2027-01-05'].map((date) =>
      createRecord('lessons', { date, materialIds: [QUIZ.id] }),
    );
    const classes = [createRecord('classes', { archived: true })];
    await renderScreen(<LibraryScreen />, { records: { ...records, classes, lessons } });
    await pressButton('Edit Cell quiz');
    await pressButton('Delete material');

    expect(await screen.findByText(/in use by 2 lessons/)).toBeOnTheScreen();
  });
});

test('the picker keeps the id of a deleted material in the lesson', async () => {
  const onChange = jest.fn();
  await renderScreen(<LessonMaterials materialIds={['deleted']} onChange={onChange} />, {
    records,
  });
  await pressButton('Add material');
  await pressControl('checkbox', /Cell quiz/);

  expect(onChange).toHaveBeenCalledWith(['deleted', QUIZ.id]);
});

test('the rich text editor passes the stored text to its web view', async () => {
  await renderScreen(<RichTextEditor label="Plan" value="<p>Warm-up</p>" onSave={jest.fn()} />);
  const webView = await screen.findByLabelText('Plan');

  expect(webView.props.injectedJavaScriptBeforeContentLoaded).toContain('<p>Warm-up</p>');
});

test.each([
  ['<p></p>', []],
  ['<p>Quiz</p>', [['<p>Quiz</p>']]],
])('an empty rich text editor that reports %s saves %j', async (content, expectedCalls) => {
  const postMessage = jest.spyOn(WebView.prototype, 'postMessage');
  const onSave = jest.fn();
  await renderScreen(<RichTextEditor label="Plan" value="" onSave={onSave} />);
  const webView = await screen.findByLabelText('Plan');
  const sendMessage = (message) =>
    act(async () =>
      fireEvent(webView, 'message', { nativeEvent: { data: JSON.stringify(message) } }),
    );

  await sendMessage({ type: 'content-update' });
  const [request] = postMessage.mock.calls.findLast(([json]) => json.includes('get-html'));
  const { messageId } = JSON.parse(request).payload.payload;
  await sendMessage({ type: 'send-html-back', payload: { messageId, content } });
  screen.unmount();

  expect(onSave.mock.calls).toEqual(expectedCalls);
});
