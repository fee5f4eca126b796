// NativeWind's own web runtime wraps every view in a second component, and imports all of react-native-web.
// In a browser the classes are plain CSS, so they only need handing to react-native-web as compiled styles.
import type { ElementType, Key, ReactElement } from 'react';
import { jsx as reactJsx, jsxs as reactJsxs } from 'react/jsx-runtime';
import { FlatList, Pressable, ScrollView, Text, TextInput, View } from 'react-native';

export { Fragment } from 'react/jsx-runtime';

type Props = Record<string, unknown>;

const styled = new Set<unknown>([View, Text, Pressable, ScrollView, TextInput, FlatList]);

/** react-native-web remembers a style by its identity. */
const compiled = new Map<string, object>();

function withClasses(classes: unknown, style: unknown): unknown {
  if (typeof classes !== 'string' || !classes) return style;
  if (!compiled.has(classes)) compiled.set(classes, { $$css: true, [classes]: classes });
  return style ? [compiled.get(classes), style] : compiled.get(classes);
}

function styledProps(type: ElementType, props: Props): Props {
  if (!styled.has(type)) return props;
  const { className, contentContainerClassName: inner, ...rest } = props;
  rest.style = withClasses(className, rest.style);
  if (inner) rest.contentContainerStyle = withClasses(inner, rest.contentContainerStyle);
  return rest;
}

export function jsx(type: ElementType, props: Props, key?: Key): ReactElement {
  return reactJsx(type, styledProps(type, props), key);
}

/** The compiler calls this for children written side by side, which need no keys. */
export function jsxs(type: ElementType, props: Props, key?: Key): ReactElement {
  return reactJsxs(type, styledProps(type, props), key);
}
