import bank from "@iconify-icons/material-symbols/account-balance-outline";
import grammar from "@iconify-icons/material-symbols/account-tree-outline";
import add from "@iconify-icons/material-symbols/add";
import noFlight from "@iconify-icons/material-symbols/airplanemode-inactive";
import building from "@iconify-icons/material-symbols/apartment";
import back from "@iconify-icons/material-symbols/arrow-back";
import backspace from "@iconify-icons/material-symbols/backspace-outline";
import badge from "@iconify-icons/material-symbols/badge-outline";
import chart from "@iconify-icons/material-symbols/bar-chart";
import bolt from "@iconify-icons/material-symbols/bolt-outline";
import calendar from "@iconify-icons/material-symbols/calendar-month-outline";
import phone from "@iconify-icons/material-symbols/call-outline";
import incorrect from "@iconify-icons/material-symbols/cancel";
import sofa from "@iconify-icons/material-symbols/chair-outline";
import check from "@iconify-icons/material-symbols/check";
import correct from "@iconify-icons/material-symbols/check-circle";
import hanger from "@iconify-icons/material-symbols/checkroom";
import chevronRight from "@iconify-icons/material-symbols/chevron-right";
import close from "@iconify-icons/material-symbols/close";
import coffee from "@iconify-icons/material-symbols/coffee-outline";
import ticket from "@iconify-icons/material-symbols/confirmation-number-outline";
import crown from "@iconify-icons/material-symbols/crown-outline";
import bin from "@iconify-icons/material-symbols/delete-outline";
import devices from "@iconify-icons/material-symbols/devices-outline";
import diamond from "@iconify-icons/material-symbols/diamond-outline";
import dictionary from "@iconify-icons/material-symbols/dictionary-outline";
import car from "@iconify-icons/material-symbols/directions-car-outline";
import run from "@iconify-icons/material-symbols/directions-run";
import download from "@iconify-icons/material-symbols/download";
import pencil from "@iconify-icons/material-symbols/edit-outline";
import almost from "@iconify-icons/material-symbols/error";
import family from "@iconify-icons/material-symbols/family-restroom";
import life from "@iconify-icons/material-symbols/favorite";
import festival from "@iconify-icons/material-symbols/festival-outline";
import gym from "@iconify-icons/material-symbols/fitness-center";
import flag from "@iconify-icons/material-symbols/flag-outline";
import takeOff from "@iconify-icons/material-symbols/flight-takeoff";
import quote from "@iconify-icons/material-symbols/format-quote-outline";
import dialogue from "@iconify-icons/material-symbols/forum-outline";
import skipForward from "@iconify-icons/material-symbols/forward-5";
import waveform from "@iconify-icons/material-symbols/graphic-eq";
import team from "@iconify-icons/material-symbols/groups-outline";
import headphones from "@iconify-icons/material-symbols/headphones-outline";
import ear from "@iconify-icons/material-symbols/hearing";
import lifeLost from "@iconify-icons/material-symbols/heart-broken-outline";
import question from "@iconify-icons/material-symbols/help-outline";
import hiking from "@iconify-icons/material-symbols/hiking";
import nib from "@iconify-icons/material-symbols/history-edu-outline";
import homeFilled from "@iconify-icons/material-symbols/home";
import home from "@iconify-icons/material-symbols/home-outline";
import bed from "@iconify-icons/material-symbols/hotel-outline";
import info from "@iconify-icons/material-symbols/info-outline";
import pairs from "@iconify-icons/material-symbols/join-inner";
import key from "@iconify-icons/material-symbols/key-outline";
import keyboard from "@iconify-icons/material-symbols/keyboard-outline";
import hint from "@iconify-icons/material-symbols/lightbulb-outline";
import link from "@iconify-icons/material-symbols/link";
import flame from "@iconify-icons/material-symbols/local-fire-department";
import library from "@iconify-icons/material-symbols/local-library-outline";
import police from "@iconify-icons/material-symbols/local-police-outline";
import place from "@iconify-icons/material-symbols/location-on-outline";
import lock from "@iconify-icons/material-symbols/lock-outline";
import luggage from "@iconify-icons/material-symbols/luggage-outline";
import mail from "@iconify-icons/material-symbols/mail-outline";
import bookFilled from "@iconify-icons/material-symbols/menu-book";
import book from "@iconify-icons/material-symbols/menu-book-outline";
import mood from "@iconify-icons/material-symbols/mood-outline";
import museum from "@iconify-icons/material-symbols/museum-outline";
import arrows from "@iconify-icons/material-symbols/open-with";
import parcel from "@iconify-icons/material-symbols/package-2-outline";
import palette from "@iconify-icons/material-symbols/palette-outline";
import tree from "@iconify-icons/material-symbols/park-outline";
import weather from "@iconify-icons/material-symbols/partly-cloudy-day-outline";
import pause from "@iconify-icons/material-symbols/pause";
import money from "@iconify-icons/material-symbols/payments-outline";
import paw from "@iconify-icons/material-symbols/pets";
import pill from "@iconify-icons/material-symbols/pill-outline";
import play from "@iconify-icons/material-symbols/play-arrow";
import plumbing from "@iconify-icons/material-symbols/plumbing";
import mind from "@iconify-icons/material-symbols/psychology-outline";
import quiz from "@iconify-icons/material-symbols/quiz-outline";
import chosen from "@iconify-icons/material-symbols/radio-button-checked";
import radio from "@iconify-icons/material-symbols/radio-outline";
import receipt from "@iconify-icons/material-symbols/receipt-long-outline";
import voice from "@iconify-icons/material-symbols/record-voice-over-outline";
import loop from "@iconify-icons/material-symbols/repeat";
import replay from "@iconify-icons/material-symbols/replay";
import skipBack from "@iconify-icons/material-symbols/replay-5";
import restaurant from "@iconify-icons/material-symbols/restaurant";
import route from "@iconify-icons/material-symbols/route-outline";
import clock from "@iconify-icons/material-symbols/schedule-outline";
import school from "@iconify-icons/material-symbols/school-outline";
import search from "@iconify-icons/material-symbols/search";
import searchOff from "@iconify-icons/material-symbols/search-off";
import settingsFilled from "@iconify-icons/material-symbols/settings";
import settings from "@iconify-icons/material-symbols/settings-outline";
import bag from "@iconify-icons/material-symbols/shopping-bag-outline";
import cart from "@iconify-icons/material-symbols/shopping-cart-outline";
import signpost from "@iconify-icons/material-symbols/signpost-outline";
import slow from "@iconify-icons/material-symbols/slow-motion-video";
import gauge from "@iconify-icons/material-symbols/speed-outline";
import spelling from "@iconify-icons/material-symbols/spellcheck";
import stairs from "@iconify-icons/material-symbols/stairs-outline";
import star from "@iconify-icons/material-symbols/star-outline";
import stethoscope from "@iconify-icons/material-symbols/stethoscope";
import store from "@iconify-icons/material-symbols/storefront-outline";
import cardsFilled from "@iconify-icons/material-symbols/style";
import cards from "@iconify-icons/material-symbols/style-outline";
import subway from "@iconify-icons/material-symbols/subway-outline";
import headset from "@iconify-icons/material-symbols/support-agent";
import tabs from "@iconify-icons/material-symbols/tab-outline";
import table from "@iconify-icons/material-symbols/table-outline";
import numbers from "@iconify-icons/material-symbols/tag";
import target from "@iconify-icons/material-symbols/target";
import masks from "@iconify-icons/material-symbols/theater-comedy-outline";
import timer from "@iconify-icons/material-symbols/timer-outline";
import today from "@iconify-icons/material-symbols/today-outline";
import traffic from "@iconify-icons/material-symbols/traffic-outline";
import train from "@iconify-icons/material-symbols/train-outline";
import translate from "@iconify-icons/material-symbols/translate";
import down from "@iconify-icons/material-symbols/trending-down";
import flat from "@iconify-icons/material-symbols/trending-flat";
import up from "@iconify-icons/material-symbols/trending-up";
import trophy from "@iconify-icons/material-symbols/trophy-outline";
import verified from "@iconify-icons/material-symbols/verified-outline";
import voicemail from "@iconify-icons/material-symbols/voicemail";
import muted from "@iconify-icons/material-symbols/volume-off-outline";
import speaking from "@iconify-icons/material-symbols/volume-up";
import speaker from "@iconify-icons/material-symbols/volume-up-outline";
import warning from "@iconify-icons/material-symbols/warning-outline";
import water from "@iconify-icons/material-symbols/water-drop-outline";
import wave from "@iconify-icons/material-symbols/waving-hand-outline";
import briefcase from "@iconify-icons/material-symbols/work-outline";
import seal from "@iconify-icons/material-symbols/workspace-premium-outline";

export const ICONS = {
  add,
  almost,
  arrows,
  back,
  backspace,
  badge,
  bag,
  bank,
  bed,
  bin,
  bolt,
  book,
  bookFilled,
  briefcase,
  building,
  calendar,
  car,
  cards,
  cardsFilled,
  cart,
  chart,
  check,
  chevronRight,
  chosen,
  clock,
  close,
  coffee,
  correct,
  crown,
  devices,
  dialogue,
  diamond,
  dictionary,
  down,
  download,
  ear,
  family,
  festival,
  flag,
  flame,
  flat,
  gauge,
  grammar,
  gym,
  hanger,
  headphones,
  headset,
  hiking,
  hint,
  home,
  homeFilled,
  incorrect,
  info,
  key,
  keyboard,
  library,
  life,
  lifeLost,
  link,
  lock,
  loop,
  luggage,
  mail,
  masks,
  mind,
  money,
  mood,
  museum,
  muted,
  nib,
  noFlight,
  numbers,
  pairs,
  palette,
  parcel,
  pause,
  paw,
  pencil,
  phone,
  pill,
  place,
  play,
  plumbing,
  police,
  question,
  quiz,
  quote,
  radio,
  receipt,
  replay,
  restaurant,
  route,
  run,
  school,
  seal,
  search,
  searchOff,
  settings,
  settingsFilled,
  signpost,
  skipBack,
  skipForward,
  slow,
  sofa,
  speaker,
  speaking,
  spelling,
  stairs,
  star,
  stethoscope,
  store,
  subway,
  table,
  tabs,
  takeOff,
  target,
  team,
  ticket,
  timer,
  today,
  traffic,
  train,
  translate,
  tree,
  trophy,
  up,
  verified,
  voice,
  voicemail,
  warning,
  water,
  wave,
  waveform,
  weather,
};

export type IconName = keyof typeof ICONS;

/** Each icon is one filled path. Drawing that spares parsing its markup every time. */
export function pathOf(name: IconName): string {
  return ICONS[name].body.slice('<path fill="currentColor" d="'.length, -'"/>'.length);
}
