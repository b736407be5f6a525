import type {FieldProblem} from '@brakeline/contract';
import {useEffect, useRef, useState} from 'react';
import {useForm, useWatch, type FieldValues} from 'react-hook-form';
import {v4 as uuid} from 'uuid';
import type * as z from 'zod';
import {failureText, i18n, problemText} from '../../i18n';
import {isFailure} from '../../utils/failure';
import type {PictureSource} from '../picture';
import {toast} from '../toast';
import type {Entry, FormConfig, ValuesOf} from './field';
import {asList, differ, isField, localFiles, readValues} from './read-values';
import {useUploads} from './use-uploads';

export type FieldForm = ReturnType<typeof useFieldForm>;

/** Called on each render, since the language can change under a form, as at sign-in. */
type Wording = () => string;

/** `lines.2.qty` belongs to the field `lines`. */
const problemIn = (problems: FieldProblem[], name: string) =>
  problems.find(({field}) => field.split('.')[0] === name);

function refusalOf(
  name: string,
  error: unknown,
  errorFields: Record<string, string | undefined> = {},
): Wording | undefined {
  if (!isFailure(error)) return undefined;
  if (errorFields[error.code] === name) return () => failureText(error);
  if (error.code !== 'invalid_input' || !Array.isArray(error.details)) return undefined;
  const problem = problemIn(error.details, name);
  return problem && (() => problemText(problem));
}

export function useFieldForm<Schema extends z.ZodObject>(
  config: FormConfig<Schema>,
  onDone: () => void,
) {
  const {schema, fields, fixed, errorFields, onSubmit, successMessage} = config;
  const [initial] = useState<FieldValues>(config.initial ?? {});
  const [clientId, setClientId] = useState(() => uuid());
  const [failure, setFailure] = useState<{wording: Wording}>();
  const [wordings] = useState(() => new Map<string, Wording>());
  const [sending, setSending] = useState(false);
  const uploads = useUploads();
  const underWay = useRef(false);
  const mounted = useRef(true);

  useEffect(() => {
    mounted.current = true;
    return () => {
      mounted.current = false;
    };
  }, []);

  const entriesFor = (values: FieldValues): readonly Entry[] =>
    // react-hook-form cannot type values whose schema is a type parameter.
    typeof fields === 'function' ? fields(values as ValuesOf<Schema>) : fields;
  const fieldsFor = (values: FieldValues) => entriesFor(values).filter(isField);
  const photoFields = (values: FieldValues) =>
    fieldsFor(values).filter(field => field.kind === 'photos');
  const read = (values: FieldValues) =>
    readValues({schema, fields: fieldsFor(values), values, initial, fixed: {clientId, ...fixed}});

  const form = useForm({
    defaultValues: initial,
    resolver(values) {
      const {problems = []} = read(values);
      const errors = fieldsFor(values).flatMap(({name, kind}) => {
        const problem = problemIn(problems, name);
        const uploading = kind === 'photos' && localFiles(values[name]).length > 0;
        if (!problem || uploading) return [];
        wordings.set(name, () => problemText(problem));
        return [[name, {type: problem.code}]];
      });
      return errors.length > 0
        ? {values: {}, errors: Object.fromEntries(errors)}
        : {values, errors: {}};
    },
  });
  const current = useWatch({control: form.control});

  async function withUploads() {
    await uploads.picking.current;
    const values = form.getValues();
    const uploaded = {...values};
    for (const {name} of photoFields(values).filter(field => !field.hold)) {
      const sources = asList<PictureSource>(values[name]);
      uploaded[name] = await Promise.all(
        sources.map(source => (typeof source === 'string' ? source : uploads.urlOf(source))),
      );
    }
    return uploaded;
  }

  function show(error: unknown) {
    const refusals = fieldsFor(form.getValues()).flatMap(({name}) => {
      const wording = refusalOf(name, error, errorFields);
      return wording ? [{name, wording}] : [];
    });
    refusals.forEach(({name, wording}, place) => {
      wordings.set(name, wording);
      form.setError(name, {type: 'refused'}, {shouldFocus: place === 0});
    });
    if (refusals.length === 0) setFailure({wording: () => failureText(error)});
  }

  async function send() {
    const values = await withUploads()
      // Again, to take in whatever was typed during the wait.
      .then(withUploads)
      .catch(() => setFailure({wording: () => i18n.t('common.photos.notUploaded')}));
    if (!values || !mounted.current) return;

    const checked = read(values);
    if (checked.problems)
      return show({code: 'invalid_input', message: '', details: checked.problems});
    setSending(true);
    const held = photoFields(values).flatMap(({name}) => localFiles(values[name]));
    if ((await onSubmit(checked.value, held)) === false) return;
    setClientId(uuid());
    if (successMessage) toast.success(successMessage);
    onDone();
  }

  async function submit() {
    if (underWay.current) return;
    underWay.current = true;
    setFailure(undefined);
    await form.handleSubmit(() => send().catch(show))();
    setSending(false);
    underWay.current = false;
  }

  const {isSubmitting, isSubmitted, errors} = form.formState;
  return {
    control: form.control,
    entries: entriesFor(current),
    uploads,
    failure: failure?.wording(),
    errorText: (name: string) => wordings.get(name)?.(),
    /** From the press until the reply. `sending` starts once the uploads are in. */
    busy: isSubmitting,
    sending,
    invalid: fieldsFor(current).some(({name}) => errors[name]),
    changed: () => differ(form.getValues(), initial),
    set: (name: string, value: unknown) =>
      form.setValue(name, value, {shouldValidate: isSubmitted}),
    focus: (name: string) => form.setFocus(name),
    submit,
  };
}
