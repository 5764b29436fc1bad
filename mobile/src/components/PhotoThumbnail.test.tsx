import { fireEvent, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { tapButton } from '../testing/interactions';
import { renderWithProviders } from '../testing/renderWithProviders';
import { seedStores } from '../testing/stores';
import { PhotoThumbnail } from './PhotoThumbnail';

const PHOTO_URL = '/media/upload-1?expires=1&signature=abc';

function renderThumbnail(url = PHOTO_URL) {
  seedStores({ services: { apiUrl: 'http://127.0.0.1/api' } });
  renderWithProviders(<PhotoThumbnail url={url} label="Photo from Maria" size="wide" />);
  return screen.UNSAFE_getByType(Image);
}

it("loads from the API's address and caches without the signature", () => {
  expect(renderThumbnail().props.source).toEqual({
    uri: `http://127.0.0.1/api${PHOTO_URL}`,
    cacheKey: '/media/upload-1',
  });
});

it('keeps no copy on disk', () => {
  expect(renderThumbnail().props.cachePolicy).toBe('memory');
});

it('loads a local file as it is', () => {
  const uri = 'file:///photos/1.jpg';

  expect(renderThumbnail(uri).props.source).toEqual({ uri });
});

it('says when the photo could not be loaded', () => {
  fireEvent(renderThumbnail(), 'error');

  expect(screen.getByText("Couldn't load the photo")).toBeOnTheScreen();
});

it('shows the viewer from a tap until Close', () => {
  renderThumbnail();

  tapButton('Photo from Maria');
  tapButton('Close');

  expect(screen.queryByRole('button', { name: 'Close' })).toBeNull();
});
