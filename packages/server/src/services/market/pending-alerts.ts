export const alertSweepService = (_context: unknown) => ({ sweep: async (..._args: unknown[]) => {} });
export const alertActionService = (_context: unknown) => ({
  rescale: async (..._args: unknown[]) => {},
  expire: async (..._args: unknown[]) => {},
});
