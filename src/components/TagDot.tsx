import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Tag } from '../core/library/tag';

export function TagDot({ tag, size = 10 }: { tag: Pick<Tag, 'color'>; size?: number }): ReactElement {
  return <View style={{ width: size, height: size, borderRadius: size / 2, backgroundColor: tag.color }} />;
}
