import { screen } from '@testing-library/react-native';
import { Dimensions, StyleSheet } from 'react-native';

/** The height of a view that neither states one nor fills its parent, about that of a list row. */
const CONTENT_HEIGHT = 80;

const measuredViews = new WeakSet<object>();

export function findUnmeasuredViews() {
  return screen.UNSAFE_root.findAll(
    (view) => typeof view.type === 'string' && view.props.onLayout !== undefined && !measuredViews.has(view),
  );
}

/** The test renderer has no layout engine. Lists, charts and the map draw nothing until they have a size. */
export function layOutViews(views: ReturnType<typeof findUnmeasuredViews>) {
  const window = Dimensions.get('window');
  for (const view of views) {
    measuredViews.add(view);
    const { flex, height } = StyleSheet.flatten(view.props.style) ?? {};
    const defaultHeight = flex ? window.height : CONTENT_HEIGHT;
    const layout = { x: 0, y: 0, width: window.width, height: typeof height === 'number' ? height : defaultHeight };
    view.props.onLayout({ nativeEvent: { layout }, persist() {} });
  }
}
