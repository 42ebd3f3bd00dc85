// `npm run dev:organisation`: the operator's command, against the running local stack.
import { runOperatorCommand } from '../backend/accounts/operator';
import { originOf } from './addresses';
import { outboxSender } from './outbox/sender';
import { admin } from './stack/admin';
import { chosenPort, enterStack, stackAt } from './stack/stack';

void runOperatorCommand(() => {
  const stack = stackAt(chosenPort());
  enterStack(stack);
  admin();
  return { appUrl: originOf(stack, 'app'), mail: outboxSender() };
});
