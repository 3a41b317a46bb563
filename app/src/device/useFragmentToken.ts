/** A phone hands the app the whole link, so its token arrives among the route's params. */
export const useFragmentToken = (): string | undefined => undefined;
