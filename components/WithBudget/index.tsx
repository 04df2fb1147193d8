import { StackActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactElement, type ReactNode } from 'react';
import type { Budget } from '@/lib/domain/budget';
import { useStoreState } from '@/store/hooks';
import { Button } from '../Button';
import { Placeholder } from '../Placeholder';
import { Screen } from '../Screen';

/** What a stale link, or the browser's Forward button, leads to. */
export function Gone({ title }: { title: string }): ReactElement {
  const navigation = useNavigation();
  return (
    <Screen title="Not found">
      <Placeholder icon="help-circle-outline" title={title}>
        <Button title="Back to budgets" onPress={() => navigation.dispatch(StackActions.popToTop())} />
      </Placeholder>
    </Screen>
  );
}

type Props = {
  id: string;
  /** For editors: keeps giving the budget as it first was, so that saving does not redraw them as they leave. */
  asFound?: boolean;
  children: (budget: Budget) => ReactNode;
};

/** Draws its screen once the budget has been read. The detail screen, lower in the stack, opens it. */
export function WithBudget({ id, asFound, children }: Props): ReactNode {
  const [held, setHeld] = useState<Budget>();
  const budget = useStoreState(({ open }) => held ?? (open?.budget.id === id ? open.budget : undefined));
  const name = useStoreState(({ summaries }) => summaries.find((summary) => summary.id === id)?.name);
  if (asFound && budget && !held) setHeld(budget);

  if (budget) return children(budget);
  return name === undefined ? (
    <Gone title="This budget no longer exists" />
  ) : (
    <Screen title={name}>{null}</Screen>
  );
}
