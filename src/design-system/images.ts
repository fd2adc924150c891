export const images = {
  logo: require('../../assets/images/logo.png') as number,
  signIn: require('../../assets/images/sign-in.jpg') as number,
  blocks: require('../../assets/images/spot-blocks.png') as number,
  dragon: require('../../assets/images/spot-dragon.png') as number,
  egg: require('../../assets/images/spot-egg.png') as number,
  elephant: require('../../assets/images/spot-elephant.png') as number,
  house: require('../../assets/images/spot-house.png') as number,
  train: require('../../assets/images/spot-train.png') as number,
};

export type ImageName = keyof typeof images;
