// Written by scripts/pictures.mjs.
import bagel from './bagel.webp';
import baguetteBread from './baguette-bread.webp';
import beverageBox from './beverage-box.webp';
import bowlWithSpoon from './bowl-with-spoon.webp';
import bread from './bread.webp';
import bubbleTea from './bubble-tea.webp';
import burrito from './burrito.webp';
import cheeseWedge from './cheese-wedge.webp';
import cookie from './cookie.webp';
import cookedRice from './cooked-rice.webp';
import cooking from './cooking.webp';
import croissant from './croissant.webp';
import cucumber from './cucumber.webp';
import cupWithStraw from './cup-with-straw.webp';
import curryRice from './curry-rice.webp';
import custard from './custard.webp';
import cutOfMeat from './cut-of-meat.webp';
import doughnut from './doughnut.webp';
import dumpling from './dumpling.webp';
import eggplant from './eggplant.webp';
import falafel from './falafel.webp';
import fish from './fish.webp';
import flatbread from './flatbread.webp';
import forkAndKnifeWithPlate from './fork-and-knife-with-plate.webp';
import frenchFries from './french-fries.webp';
import friedShrimp from './fried-shrimp.webp';
import glassOfMilk from './glass-of-milk.webp';
import greenSalad from './green-salad.webp';
import hamburger from './hamburger.webp';
import honeyPot from './honey-pot.webp';
import hotBeverage from './hot-beverage.webp';
import hotPepper from './hot-pepper.webp';
import iceCream from './ice-cream.webp';
import lemon from './lemon.webp';
import meatOnBone from './meat-on-bone.webp';
import olive from './olive.webp';
import oyster from './oyster.webp';
import pancakes from './pancakes.webp';
import pie from './pie.webp';
import pizza from './pizza.webp';
import potOfFood from './pot-of-food.webp';
import poultryLeg from './poultry-leg.webp';
import sandwich from './sandwich.webp';
import shallowPanOfFood from './shallow-pan-of-food.webp';
import shortcake from './shortcake.webp';
import spaghetti from './spaghetti.webp';
import steamingBowl from './steaming-bowl.webp';
import stuffedFlatbread from './stuffed-flatbread.webp';
import tangerine from './tangerine.webp';
import teapot from './teapot.webp';
import tomato from './tomato.webp';
import tropicalDrink from './tropical-drink.webp';
import waffle from './waffle.webp';
import scooter from './scooter.webp';
import scooterYellow from './scooter-yellow.webp';
import motorcycle from './motorcycle.webp';
import headphones from './headphones.webp';
import star from './star.webp';
import starEmpty from './star-empty.webp';
import lock from './lock.webp';
import party from './party.webp';
import idCard from './id-card.webp';
import stopwatch from './stopwatch.webp';
import cook from './cook.webp';
import pin from './pin.webp';
import house from './house.webp';
import map from './map.webp';
import search from './search.webp';
import receipt from './receipt.webp';
import card from './card.webp';
import cash from './cash.webp';
import basket from './basket.webp';
import bell from './bell.webp';
import chat from './chat.webp';
import phone from './phone.webp';
import clipboard from './clipboard.webp';
import shield from './shield.webp';
import check from './check.webp';
import flag from './flag.webp';
import hourglass from './hourglass.webp';
import offline from './offline.webp';
import warning from './warning.webp';
import heart from './heart.webp';

export const artFiles = {
  bagel,
  'baguette-bread': baguetteBread,
  'beverage-box': beverageBox,
  'bowl-with-spoon': bowlWithSpoon,
  bread,
  'bubble-tea': bubbleTea,
  burrito,
  'cheese-wedge': cheeseWedge,
  cookie,
  'cooked-rice': cookedRice,
  cooking,
  croissant,
  cucumber,
  'cup-with-straw': cupWithStraw,
  'curry-rice': curryRice,
  custard,
  'cut-of-meat': cutOfMeat,
  doughnut,
  dumpling,
  eggplant,
  falafel,
  fish,
  flatbread,
  'fork-and-knife-with-plate': forkAndKnifeWithPlate,
  'french-fries': frenchFries,
  'fried-shrimp': friedShrimp,
  'glass-of-milk': glassOfMilk,
  'green-salad': greenSalad,
  hamburger,
  'honey-pot': honeyPot,
  'hot-beverage': hotBeverage,
  'hot-pepper': hotPepper,
  'ice-cream': iceCream,
  lemon,
  'meat-on-bone': meatOnBone,
  olive,
  oyster,
  pancakes,
  pie,
  pizza,
  'pot-of-food': potOfFood,
  'poultry-leg': poultryLeg,
  sandwich,
  'shallow-pan-of-food': shallowPanOfFood,
  shortcake,
  spaghetti,
  'steaming-bowl': steamingBowl,
  'stuffed-flatbread': stuffedFlatbread,
  tangerine,
  teapot,
  tomato,
  'tropical-drink': tropicalDrink,
  waffle,
  scooter,
  'scooter-yellow': scooterYellow,
  motorcycle,
  headphones,
  star,
  'star-empty': starEmpty,
  lock,
  party,
  'id-card': idCard,
  stopwatch,
  cook,
  pin,
  house,
  map,
  search,
  receipt,
  card,
  cash,
  basket,
  bell,
  chat,
  phone,
  clipboard,
  shield,
  check,
  flag,
  hourglass,
  offline,
  warning,
  heart,
};
