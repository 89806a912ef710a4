import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Profiler, useState } from 'react';
import { BackHandler, Modal, Platform } from 'react-native';

import {
  AutoSaveField,
  DateField,
  ErrorBoundary,
  Picker,
  Screen,
  Sheet,
  Text,
  TextField,
} from '../../src/components';
import { createLazyComponent } from '../../src/components/lazyComponent';
import { useFeedback } from '../../src/hooks/useFeedback';
import { pressButton, renderScreen } from '../support/render';

const renderPart = (element) => renderScreen(element, { isLocked: true });

describe('AutoSaveField', () => {
  function NoteField({ onSave }) {
    const [value, setValue] = useState('Stored');
    return (
      <>
        <AutoSaveField label="Note" value={value} onSave={onSave} />
        <Text onPress={() => setValue('Synced')}>Receive an edit</Text>
      </>
    );
  }

  async function typeNote(onSave) {
    await renderPart(<NoteField onSave={onSave} />);
    const field = screen.getByLabelText('Note');
    fireEvent(field, 'focus');
    fireEvent.changeText(field, 'Ty');
    fireEvent.changeText(field, 'Typed');
    return field;
  }

  test('saves once after a pause', async () => {
    const onSave = jest.fn();
    await typeNote(onSave);
    await waitFor(() => expect(onSave.mock.calls).toEqual([['Typed']]));
  });

  test('saves when it unmounts', async () => {
    const onSave = jest.fn();
    await typeNote(onSave);
    screen.unmount();
    expect(onSave).toHaveBeenCalledWith('Typed');
  });

  test('keeps the typed text when the value changes during editing', async () => {
    const field = await typeNote(jest.fn());
    fireEvent.press(screen.getByText('Receive an edit'));
    expect(field).toHaveDisplayValue('Typed');
  });

  test('follows the value again after saving and blurring', async () => {
    const field = await typeNote(async () => true);
    await act(async () => fireEvent(field, 'blur'));
    fireEvent.press(screen.getByText('Receive an edit'));
    expect(field).toHaveDisplayValue('Synced');
  });

  test('keeps the typed text after a failed save', async () => {
    const field = await typeNote(async () => false);
    await act(async () => fireEvent(field, 'blur'));
    expect(field).toHaveDisplayValue('Typed');
  });
});

test.each([
  ['Discard', 1],
  ['Keep editing', 0],
])('answering "%s" closes a dirty sheet %d times', async (answer, expectedCount) => {
  const onClose = jest.fn();
  await renderPart(<Sheet dirty title="Edit" onClose={onClose} />);
  await pressButton('Close');
  await pressButton(answer);

  expect(onClose).toHaveBeenCalledTimes(expectedCount);
});

describe('Sheet', () => {
  const OPTIONS = [{ value: 'anna', label: 'Anna' }];

  function StudentSheet({ onClose = jest.fn() }) {
    return (
      <Sheet title="Edit" onClose={onClose}>
        <Picker label="Student" options={OPTIONS} value={null} onChange={jest.fn()} />
      </Sheet>
    );
  }

  function NameSheet({ onCommit = jest.fn() }) {
    const [name, setName] = useState('An');
    return (
      <Sheet title="Edit" onClose={jest.fn()}>
        <Profiler id="name" onRender={onCommit}>
          <TextField label="Name" value={name} onChangeText={(text) => setName(text.trim())} />
        </Profiler>
      </Sheet>
    );
  }

  function SheetAfterMessage({ method }) {
    const feedback = useFeedback();
    const [isOpen, setIsOpen] = useState(false);
    return (
      <>
        <Text onPress={() => feedback[method]('Earlier text')}>Show the text</Text>
        <Text onPress={() => setIsOpen(true)}>Open the sheet</Text>
        {isOpen && <StudentSheet />}
      </>
    );
  }

  async function openSheetAfter(method) {
    await renderPart(<SheetAfterMessage method={method} />);
    fireEvent.press(screen.getByText('Show the text'));
    await act(async () => fireEvent.press(screen.getByText('Open the sheet')));
  }

  test('dismisses an earlier message', async () => {
    await openSheetAfter('showMessage');
    expect(screen.queryByText('Earlier text')).toBeNull();
  });

  test('keeps an earlier error', async () => {
    await openSheetAfter('showError');
    expect(screen.getByText('Earlier text')).toBeOnTheScreen();
  });

  test('presents no native modal', async () => {
    await renderPart(<StudentSheet />);

    expect(screen.getByRole('heading', { name: 'Edit' })).toBeOnTheScreen();
    expect(screen.UNSAFE_queryByType(Modal)).toBeNull();
  });

  test('hides the screen and the sheet behind it from screen readers', async () => {
    await renderPart(
      <Screen title="Class">
        <StudentSheet />
      </Screen>,
    );
    await pressButton('Student: Choose');

    expect(screen.getByRole('heading')).toHaveTextContent('Student');
  });

  test('closes only the frontmost sheet on the back button', async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    const onClose = jest.fn();
    await renderPart(<StudentSheet onClose={onClose} />);
    await pressButton('Student: Choose');
    const [, handleBackPress] = addListener.mock.lastCall;
    const isHandled = await act(async () => handleBackPress());

    expect(isHandled).toBe(true);
    expect(screen.getByRole('heading')).toHaveTextContent('Edit');
    expect(onClose).not.toHaveBeenCalled();
  });

  test('never commits the previous text to a field after a keystroke', async () => {
    const onCommit = jest.fn();
    await renderPart(<NameSheet onCommit={onCommit} />);
    const field = screen.getByLabelText('Name');
    const committedValues = new Set();
    onCommit.mockImplementation(() => committedValues.add(field.props.value));
    fireEvent.changeText(field, 'Ann');

    expect([...committedValues]).toEqual(['Ann']);
  });

  test('reverts a keystroke that the owner of the field rejects', async () => {
    await renderPart(<NameSheet />);
    fireEvent.changeText(screen.getByLabelText('Name'), 'An ');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('An');
  });
});

test('a picker finds an option whatever its diacritics', async () => {
  const names = ['Anna', 'Ben', 'Çelik', 'Dana', 'Emil', 'Finn', 'Greta', 'Yılmaz'];
  const options = names.map((name) => ({ value: name, label: name }));
  await renderPart(<Picker label="Student" options={options} value={null} onChange={jest.fn()} />);
  await pressButton('Student: Choose');
  fireEvent.changeText(screen.getByLabelText('Search'), 'yilmaz');

  expect(screen.getByRole('radio')).toHaveTextContent('Yılmaz');
});

test('a date field reports the picked instant as a local date', async () => {
  const onChange = jest.fn();
  await renderPart(<DateField label="Date" value="2027-02-15" onChange={onChange} />);
  await pressButton('Date: 15 Feb 2027');
  const picker = Platform.OS === 'ios' ? DateTimePicker : DateTimePickerAndroid.open;
  const [{ onValueChange }] = picker.mock.lastCall;
  act(() => onValueChange({}, new Date(2027, 2, 1, 0, 30)));
  if (Platform.OS === 'ios') await pressButton('Done');

  expect(onChange).toHaveBeenCalledWith('2027-03-01');
});

test('an error boundary renders its screen again on retry', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const renderContent = jest.fn(() => {
    throw new Error('The read failed');
  });
  const Content = () => renderContent();
  await renderPart(
    <ErrorBoundary>
      <Content />
    </ErrorBoundary>,
  );
  renderContent.mockImplementation(() => <Text>Loaded</Text>);
  await pressButton('Try again');
  consoleError.mockRestore();

  expect(screen.getByText('Loaded')).toBeOnTheScreen();
});

describe('createLazyComponent', () => {
  const placeholder = <Text>Loading</Text>;

  it('shows the placeholder while the module loads', async () => {
    const Greeting = createLazyComponent(() => new Promise(() => {}), 'Text', placeholder);
    await renderPart(<Greeting />);
    expect(screen.getByText('Loading')).toBeOnTheScreen();
  });

  it('renders the export with its props', async () => {
    const Greeting = createLazyComponent(async () => ({ Text }), 'Text', placeholder);
    await renderPart(<Greeting>Hello</Greeting>);
    expect(await screen.findByText('Hello')).toBeOnTheScreen();
  });

  it('throws a failed import to the error boundary', async () => {
    jest.spyOn(console, 'error').mockImplementationOnce(() => {});
    const Greeting = createLazyComponent(() => Promise.reject(new Error('offline')), 'Text');
    await renderPart(
      <ErrorBoundary renderFallback={() => <Text>Failed</Text>}>
        <Greeting />
      </ErrorBoundary>,
    );
    expect(await screen.findByText('Failed')).toBeOnTheScreen();
  });
});
