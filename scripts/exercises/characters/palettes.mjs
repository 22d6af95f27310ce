// The colours of each character. `near` and `far` colour the limbs; the far side is darker.
const NEAR_LEG = { trousers: '#56679A', stripe: '#8293C6', shoe: '#F2F5FA', shoeLine: '#8F9CB3' };
const FAR_LEG = { trousers: '#42517E', shoe: '#B9C2D1', shoeLine: '#7C889D' };

export const PALETTES = {
  female: {
    top: '#2BC4A8',
    topShade: '#22A990',
    frontSleeve: '#3FD1B6',
    skin: '#EDBA94',
    skinShade: '#D69C76',
    hijab: '#F4E9DA',
    hijabShade: '#E4D4BD',
    hijabLine: '#BFA784',
    eyes: '#4A342B',
    lips: '#B9634F',
    near: {
      ...NEAR_LEG,
      sleeve: '#52DCC2',
      trim: '#1D9A83',
      skin: '#EDBA94',
      skinLine: '#C48B64',
      sole: '#2BC4A8',
    },
    far: {
      ...FAR_LEG,
      sleeve: '#1A8572',
      trim: '#146D5D',
      skin: '#C8946E',
      skinLine: '#A97753',
      sole: '#1A8572',
    },
  },
  male: {
    top: '#F2994A',
    topShade: '#DE8337',
    frontSleeve: '#F8A65B',
    skin: '#DDA67C',
    skinShade: '#C48C63',
    hair: '#654434',
    eyes: '#3B2922',
    lips: '#FFF6EC',
    near: {
      ...NEAR_LEG,
      sleeve: '#FFB46E',
      trim: '#D67B2F',
      skin: '#DDA67C',
      skinLine: '#B47C53',
      sole: '#F2994A',
    },
    far: {
      ...FAR_LEG,
      sleeve: '#B4682A',
      trim: '#9A5721',
      skin: '#B47F58',
      skinLine: '#976542',
      sole: '#B4682A',
    },
  },
};
