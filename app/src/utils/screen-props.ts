type ParamList = ReactNavigation.RootParamList;

/** The props of the screen of that name. */
export interface ScreenProps<Name extends keyof ParamList> {
  route: {params: ParamList[Name]};
}
