export const ads = {
  label: 'Ad',
  banner: 'Ad: {{text}}',
  placeholder: 'Ad space',
  hide: 'Hide and report this ad',
  hidden: "Reported. You won't see this ad again.",
  linkFailed: "Couldn't open the link",
};
