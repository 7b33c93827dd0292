/** A string matches a label that is that name, or that goes on from it with details. */
export const labelPattern = (name: string | RegExp): RegExp =>
  typeof name === 'string'
    ? new RegExp(`^${name.replace(/[.*+?^${}()|[\]\\]/g, '\\$&')}($|[,:]| ·)`)
    : name;
