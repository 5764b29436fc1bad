import { act, fireEvent, screen } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';
import { Linking } from 'react-native';

import type { PhotoSource } from '../../services/types';
import { pressControl } from '../../testing/interactions';
import { renderWithProviders } from '../../testing/renderWithProviders';
import { createTestServices } from '../../testing/services';
import { seedHousekeeper } from '../../testing/stores';
import { InterruptedReportSheet } from './InterruptedReportSheet';
import { PhotoField } from './PhotoField';

const onChange = jest.fn();

function seedPhotoSource(overrides: Partial<PhotoSource>) {
  seedHousekeeper({}, { photoSource: { ...createTestServices().photoSource, ...overrides } });
}

function renderField(photoSource: Partial<PhotoSource> = {}, photoUri: string | null = null) {
  seedPhotoSource(photoSource);
  const values = { message: 'One more', photoUri };
  return renderWithProviders(
    <PhotoField report={{ kind: 'request', values }} onChange={onChange} />,
  );
}

afterEach(() => jest.restoreAllMocks());

it('attaches nothing when the picker is cancelled', async () => {
  renderField({ pickPhoto: async () => null });

  await pressControl('Choose photo');

  expect(onChange).not.toHaveBeenCalled();
});

it('removes the attached photo', async () => {
  renderField({}, 'file:///cache/picked.heic');

  await pressControl('Remove photo');

  expect(onChange).toHaveBeenCalledWith(null);
});

describe('without access', () => {
  const CAMERA_DENIED = { requestCameraPermission: async () => false };

  it('offers the library when the camera is denied', async () => {
    renderField(CAMERA_DENIED);

    await pressControl('Take photo');
    expect(screen.getByText(/Choose a photo instead/)).toBeOnTheScreen();
    await pressControl('Choose photo');

    expect(onChange).toHaveBeenCalledWith('file:///cache/picked.heic');
  });

  it('offers the camera when the library is denied', async () => {
    renderField({ pickPhoto: () => Promise.reject(new Error('Access is denied.')) });

    await pressControl('Choose photo');

    expect(screen.getByText(/Take a photo instead/)).toBeOnTheScreen();
  });

  it("leads to the phone's settings", async () => {
    const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
    renderField(CAMERA_DENIED);
    await pressControl('Take photo');

    await pressControl('Open phone settings');

    expect(openSettings).toHaveBeenCalled();
  });
});

describe('the capture screen', () => {
  async function openCamera(eventName: 'cameraReady' | 'mountError') {
    renderField();
    await pressControl('Take photo');
    fireEvent(screen.UNSAFE_getByType(CameraView), eventName);
  }

  it('attaches the picture after its review', async () => {
    await openCamera('cameraReady');
    jest
      .spyOn(screen.UNSAFE_getByType(CameraView).instance, 'takePictureAsync')
      .mockResolvedValue({ uri: 'file:///cache/picture.jpg' });

    await pressControl('Take the picture');
    expect(onChange).not.toHaveBeenCalled();
    await pressControl('Use photo');

    expect(onChange).toHaveBeenCalledWith('file:///cache/picture.jpg');
  });

  it('says when a capture fails', async () => {
    await openCamera('cameraReady');
    jest
      .spyOn(screen.UNSAFE_getByType(CameraView).instance, 'takePictureAsync')
      .mockRejectedValue(new Error('The camera is busy.'));

    await pressControl('Take the picture');

    expect(screen.getByText(/picture wasn't taken/)).toBeOnTheScreen();
  });

  it('offers the library when the camera cannot start', async () => {
    await openCamera('mountError');

    expect(screen.getByText(/Choose a photo instead/)).toBeOnTheScreen();
  });
});

describe('after a restart', () => {
  async function restartApp() {
    screen.unmount();
    seedPhotoSource({ getInterruptedPick: async () => 'file:///cache/picked.heic' });
    renderWithProviders(<InterruptedReportSheet userId="housekeeper-1" />);
    await act(async () => undefined);
  }

  it('reopens a form that the picker interrupted, with its text and the photo', async () => {
    renderField({ pickPhoto: () => new Promise(() => undefined) });
    await pressControl('Choose photo');

    await restartApp();

    expect(screen.getByDisplayValue('One more')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Remove photo' })).toBeOnTheScreen();
  });

  it('reopens nothing if the picker had returned', async () => {
    renderField();
    await pressControl('Choose photo');

    await restartApp();

    expect(screen.queryByText('Extra room')).toBeNull();
  });
});
