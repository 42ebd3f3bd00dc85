import { useState } from 'react';
import type * as z from 'zod';
import { useTask } from './useTask';

/** Text fields checked by the schema that the server also uses. Spread `field(name)` on a TextField. */
export function useForm<Values extends Record<string, string>, Parsed>(
  schema: z.ZodType<Parsed>,
  initial: Values,
  save: (values: Parsed) => Promise<unknown>,
) {
  const [values, setValues] = useState(initial);
  const [problems, setProblems] = useState<z.core.$ZodIssue[]>([]);
  const task = useTask(save);

  function submit() {
    const result = schema.safeParse(values);
    setProblems(result.error?.issues ?? []);
    if (result.success) {
      void task.run(result.data);
    }
  }

  const field = (name: keyof Values) => ({
    value: values[name],
    error: problems.find(({ path }) => path[0] === name)?.message,
    onChangeText(text: string) {
      setValues(current => ({ ...current, [name]: text }));
      setProblems(current => current.filter(({ path }) => path[0] !== name));
      task.clearError();
    },
  });

  return { field, submit, busy: task.busy, error: task.error };
}
