import { useCallback, useState } from 'react';
import { formatWithMask } from 'react-native-mask-input';
import { digitsIn, readInviteKey } from '../../../core/calls/invite';
import { findCall, findCallByLink } from '../../services/call/entry';
import { useLoaded } from '../useLoaded';
import { useTask } from '../useTask';

const THREE = [/\d/, /\d/, /\d/];
const MASK = [...THREE, ' ', ...THREE, ' ', ...THREE];

export type OnFound = (call: { sessionId: string; token: string }) => void;

/** A code as it is typed, in threes. A pasted link is looked up at once. */
export function useCodeEntry(onFound: OnFound) {
  const [code, setCode] = useState('');
  const find = useTask(async (text: string) => {
    const { sessionId, token } = await findCall(text);
    setCode('');
    onFound({ sessionId, token });
  });

  function type(text: string) {
    const key = readInviteKey(text);
    if (key && 'token' in key) {
      void find.run(text);
    } else {
      find.clearError();
      setCode(
        formatWithMask({ text: key?.code ?? digitsIn(text), mask: MASK })
          .masked,
      );
    }
  }

  return {
    code,
    type,
    submit: () => find.run(code),
    busy: find.busy,
    error: find.error,
  };
}

/** The call that an invite link leads to. */
export const useLinkedCall = (token: string) =>
  useLoaded(useCallback(() => findCallByLink(token), [token]));
