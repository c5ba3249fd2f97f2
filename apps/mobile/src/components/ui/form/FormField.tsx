import { useField } from 'formik';
import { type ReactNode, type RefObject, use, useEffect, useRef } from 'react';
import { Keyboard, StyleSheet, type TextInput, View } from 'react-native';

import { FieldRegistryContext } from './Form';
import { useScrollIntoView } from '../ScrollBody';

type FieldBinding<Value> = {
  value: Value;
  /** Set once the user has left the field or submitted the form. */
  error: string | undefined;
  setValue: (value: Value) => void;
  markTouched: () => void;
  /** Attach it to a text input, which then takes the focus when it is the first invalid field. */
  inputRef: RefObject<TextInput | null>;
};

type FormFieldProps<Value> = {
  name: string;
  /** Shares the width of a Row with its siblings. */
  fill?: boolean;
  children: (binding: FieldBinding<Value>) => ReactNode;
};

/** Binds any control to the enclosing Form's field `name`. */
export function FormField<Value>({ name, fill, children }: FormFieldProps<Value>) {
  const [{ value }, { error, touched }, helpers] = useField<Value>(name);
  const fieldRegistry = use(FieldRegistryContext);
  const scrollIntoView = useScrollIntoView();
  const containerRef = useRef<View>(null);
  const inputRef = useRef<TextInput>(null);

  useEffect(() => {
    fieldRegistry?.set(name, () => {
      if (containerRef.current) scrollIntoView?.(containerRef.current);
      if (inputRef.current) inputRef.current.focus();
      else Keyboard.dismiss();
    });
    return () => void fieldRegistry?.delete(name);
  }, [fieldRegistry, name, scrollIntoView]);

  return (
    <View ref={containerRef} collapsable={false} style={fill && styles.fill}>
      {children({
        value,
        error: touched && typeof error === 'string' ? error : undefined,
        setValue: (nextValue) => void helpers.setValue(nextValue),
        markTouched: () => void helpers.setTouched(true),
        inputRef,
      })}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1, alignSelf: 'flex-start' } });
