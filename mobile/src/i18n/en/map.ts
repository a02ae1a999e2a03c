export const map = { panes: { places: 'Places', players: 'Players', teams: 'Teams' } } as const;
