/** LegendList's web build passes these `ScrollView` props on to a DOM element, for which React logs an error. */
const NATIVE_PROP_NAMES: readonly unknown[] = ['keyboardDismissMode', 'keyboardShouldPersistTaps'];

export function ignoreNativePropWarnings(): void {
  const logError = console.error;
  console.error = (message: unknown, ...parameters: unknown[]) => {
    if (!NATIVE_PROP_NAMES.includes(parameters[0])) logError(message, ...parameters);
  };
}
