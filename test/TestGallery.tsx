import { Fragment, useImperativeHandle, type ReactElement, type Ref } from 'react';
import type { GalleryRefType } from 'react-native-zoom-toolkit';

type TestGalleryProps<Item> = {
  ref?: Ref<Pick<GalleryRefType, 'setIndex'>>;
  data: Item[];
  renderItem: (item: Item, index: number) => ReactElement;
};

/** Renders every item of a zoomable gallery, without its gestures. */
export function TestGallery<Item>({
  ref,
  data,
  renderItem,
}: TestGalleryProps<Item>): ReactElement[] {
  useImperativeHandle(ref, () => ({ setIndex: () => {} }));

  return data.map((item, index) => <Fragment key={index}>{renderItem(item, index)}</Fragment>);
}
