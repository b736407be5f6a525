import type {ErrorCode} from '@brakeline/contract';
import type {ReactElement, ReactNode} from 'react';
import type {TextInputProps} from 'react-native';
import type * as z from 'zod';
import type {LocalFile} from '../../device/device';
import type {Option} from '../chips';
import type {IconName} from '../icon';
import type {UseOptions} from '../picker';

export type SetField<Name = string> = (name: Name, value: unknown) => void;

interface Common<Name> {
  name: Name;
  label: string;
  hint?: string;
  /** Says so beside the label. Whether a blank passes is up to the schema. */
  optional?: boolean;
  /** For what the schema asks of only some callers, such as an admin's choice of retailer. */
  required?: boolean;
  /** Updates the fields that depend on this one. */
  onChange?(value: unknown, set: SetField<Name>): void;
  /** A button beside the control, such as one that picks a contact. */
  accessory?: {icon: IconName; label: string; onPress(set: SetField<Name>): void};
}

export interface TypedField<Name = string> extends Common<Name> {
  kind: 'text' | 'multiline' | 'phone' | 'email' | 'amount' | 'rate' | 'whole';
  placeholder?: string;
  /** A unit after the text, such as `%`. */
  suffix?: string;
  input?: Omit<TextInputProps, 'value' | 'onChangeText' | 'aria-label'>;
}

export interface DateField<Name = string> extends Common<Name> {
  kind: 'date';
  min?: string;
  max?: string;
}

export interface ChoiceField<Name = string> extends Common<Name> {
  kind: 'choice';
  options: readonly Option[];
  multiple?: boolean;
}

export interface PickerField<Name = string> extends Common<Name> {
  kind: 'picker';
  useOptions: UseOptions;
  multiple?: boolean;
  placeholder?: string;
  /** Names the initial choice, which is only an id. */
  known?: readonly {value: string | null | undefined; label: string | null | undefined}[];
}

export interface PhotosField<Name = string> extends Common<Name> {
  kind: 'photos';
  /** With this the value is a list of URLs; without, one URL. */
  max?: number;
  /** Also offers a PDF, where the device can pick documents. */
  pdf?: boolean;
  /** Uploads nothing: `onSubmit` gets the files as its second argument. */
  hold?: boolean;
}

interface SwitchField<Name> extends Common<Name> {
  kind: 'switch';
  disabled?: boolean;
}

interface CustomField<Name> extends Common<Name> {
  kind: 'custom';
  /** The present value is among those that `fields` is called with. */
  render(onChange: (value: unknown) => void): ReactNode;
}

export type Field<Name = string> =
  | TypedField<Name>
  | DateField<Name>
  | ChoiceField<Name>
  | PickerField<Name>
  | PhotosField<Name>
  | SwitchField<Name>
  | CustomField<Name>;

export interface ControlProps<Kind, Value> {
  field: Kind;
  value: Value | null | undefined;
  invalid: boolean;
  onChange(value: Value | null): void;
}

/** An element, such as a Notice, is drawn in its place. A field that is left out is not sent. */
export type Entry<Name = string> = Field<Name> | ReactElement | false | null | undefined;

type NameIn<Schema> = keyof z.input<Schema> & string;
export type FieldsOf<Schema> = readonly Entry<NameIn<Schema>>[];
export type ValuesOf<Schema> = Partial<z.input<Schema>>;

/** Values are as they travel to the API: an amount is text, so start one with `toDecimal`. */
export interface FormConfig<Schema extends z.ZodObject> {
  /** A route's `input`. The form supplies its `clientId`. */
  schema: Schema;
  fields: FieldsOf<Schema> | ((values: ValuesOf<Schema>) => FieldsOf<Schema>);
  initial?: {[Name in keyof z.input<Schema>]?: z.input<Schema>[Name] | LocalFile | null};
  /** Sent without being shown. */
  fixed?: ValuesOf<Schema>;
  /** The refusals that belong beside a field. */
  errorFields?: Partial<Record<ErrorCode, NameIn<Schema>>>;
  /** Rejects with a Failure, or gives `false` if the user backed out and nothing was sent. */
  onSubmit(input: z.output<Schema>, held: LocalFile[]): unknown;
  submitLabel?: string;
  /** Shown as a toast. */
  successMessage?: string;
}
