import type { LinkingOptions } from '@react-navigation/native';
import { Platform } from 'react-native';
import type { Routes } from './routes';

/**
 * Gives a browser its Back button and reloading. The place is kept in the query, so the build runs
 * on any static server; a reload returns to the open budget or to the list.
 */
export const linking: LinkingOptions<Routes> = {
  enabled: Platform.OS === 'web',
  prefixes: [],
  getPathFromState({ routes }) {
    const query = new URLSearchParams();
    for (const { name, params } of routes.slice(1)) {
      if (name === 'BudgetDetail') query.set('budget', (params as Routes['BudgetDetail']).budgetId);
      else query.set('screen', name);
    }
    return routes.length > 1 ? `/?${query}` : '/';
  },
  getStateFromPath(path) {
    const query = new URLSearchParams(path.split('?')[1]);
    const budgetId = query.get('budget');
    const list = { name: 'BudgetList' };
    if (budgetId) return { routes: [list, { name: 'BudgetDetail', params: { budgetId } }] };
    return { routes: [list] };
  },
};
