import anvil from '@iconify-icons/game-icons/anvil';
import archeryTarget from '@iconify-icons/game-icons/archery-target';
import binoculars from '@iconify-icons/game-icons/binoculars';
import bookPile from '@iconify-icons/game-icons/book-pile';
import bookmarklet from '@iconify-icons/game-icons/bookmarklet';
import brain from '@iconify-icons/game-icons/brain';
import broom from '@iconify-icons/game-icons/broom';
import calendar from '@iconify-icons/game-icons/calendar';
import campfire from '@iconify-icons/game-icons/campfire';
import candleFlame from '@iconify-icons/game-icons/candle-flame';
import checklist from '@iconify-icons/game-icons/checklist';
import compass from '@iconify-icons/game-icons/compass';
import crystalBall from '@iconify-icons/game-icons/crystal-ball';
import cubes from '@iconify-icons/game-icons/cubes';
import cutDiamond from '@iconify-icons/game-icons/cut-diamond';
import diceSixFacesFive from '@iconify-icons/game-icons/dice-six-faces-five';
import duck from '@iconify-icons/game-icons/duck';
import earthAmerica from '@iconify-icons/game-icons/earth-america';
import eyeTarget from '@iconify-icons/game-icons/eye-target';
import fireBowl from '@iconify-icons/game-icons/fire-bowl';
import flame from '@iconify-icons/game-icons/flame';
import gamepad from '@iconify-icons/game-icons/gamepad';
import gemPendant from '@iconify-icons/game-icons/gem-pendant';
import graduateCap from '@iconify-icons/game-icons/graduate-cap';
import greekTemple from '@iconify-icons/game-icons/greek-temple';
import highFive from '@iconify-icons/game-icons/high-five';
import histogram from '@iconify-icons/game-icons/histogram';
import hourglass from '@iconify-icons/game-icons/hourglass';
import idea from '@iconify-icons/game-icons/idea';
import laurels from '@iconify-icons/game-icons/laurels';
import lightBulb from '@iconify-icons/game-icons/light-bulb';
import loveLetter from '@iconify-icons/game-icons/love-letter';
import magnifyingGlass from '@iconify-icons/game-icons/magnifying-glass';
import medal from '@iconify-icons/game-icons/medal';
import meepleGroup from '@iconify-icons/game-icons/meeple-group';
import megaphone from '@iconify-icons/game-icons/megaphone';
import newspaper from '@iconify-icons/game-icons/newspaper';
import notebook from '@iconify-icons/game-icons/notebook';
import openBook from '@iconify-icons/game-icons/open-book';
import openTreasureChest from '@iconify-icons/game-icons/open-treasure-chest';
import owl from '@iconify-icons/game-icons/owl';
import paintBrush from '@iconify-icons/game-icons/paint-brush';
import palette from '@iconify-icons/game-icons/palette';
import partyPopper from '@iconify-icons/game-icons/party-popper';
import pieChart from '@iconify-icons/game-icons/pie-chart';
import piggyBank from '@iconify-icons/game-icons/piggy-bank';
import puzzle from '@iconify-icons/game-icons/puzzle';
import quillInk from '@iconify-icons/game-icons/quill-ink';
import radarSweep from '@iconify-icons/game-icons/radar-sweep';
import ringingBell from '@iconify-icons/game-icons/ringing-bell';
import roundStar from '@iconify-icons/game-icons/round-star';
import scrollUnfurled from '@iconify-icons/game-icons/scroll-unfurled';
import secretBook from '@iconify-icons/game-icons/secret-book';
import shakingHands from '@iconify-icons/game-icons/shaking-hands';
import share from '@iconify-icons/game-icons/share';
import sparkles from '@iconify-icons/game-icons/sparkles';
import sparrow from '@iconify-icons/game-icons/sparrow';
import spyglass from '@iconify-icons/game-icons/spyglass';
import starFormation from '@iconify-icons/game-icons/star-formation';
import stopwatch from '@iconify-icons/game-icons/stopwatch';
import teamIdea from '@iconify-icons/game-icons/team-idea';
import threeFriends from '@iconify-icons/game-icons/three-friends';
import ticket from '@iconify-icons/game-icons/ticket';
import treasureMap from '@iconify-icons/game-icons/treasure-map';
import trophyCup from '@iconify-icons/game-icons/trophy-cup';
import watchtower from '@iconify-icons/game-icons/watchtower';
import wizardStaff from '@iconify-icons/game-icons/wizard-staff';

import type { Art } from '@/components/icon';

const ART_BY_ID = new Map(
  Object.entries({
    first_look: binoculars,
    keeper: bookmarklet,
    just_browsing: magnifyingGlass,
    on_the_lookout: eyeTarget,
    pathfinder: treasureMap,
    collector: bookPile,
    treasure_hunter: openTreasureChest,
    trailblazer: compass,
    watchtower: watchtower,
    appraiser: gemPendant,
    world_mapper: earthAmerica,
    know_yourself: brain,
    good_listener: sparkles,
    report_card: scrollUnfurled,
    heads_up: ringingBell,
    eager_student: openBook,
    month_in_review: newspaper,
    second_opinion: radarSweep,
    star_pupil: graduateCap,
    season_recap: trophyCup,
    sharp_eye: cutDiamond,
    wise_owl: owl,
    hello_lark: sparrow,
    warming_up: candleFlame,
    go_getter: checklist,
    perfect_day: roundStar,
    full_week: campfire,
    piggy_bank: piggyBank,
    clean_sweep: broom,
    on_fire: flame,
    mission_master: archeryTarget,
    unstoppable: laurels,
    eternal_flame: fireBowl,
    buddy: highFive,
    look_at_this: share,
    open_invite: loveLetter,
    trio: teamIdea,
    squad_up: threeFriends,
    town_crier: megaphone,
    plus_one: shakingHands,
    full_lobby: meepleGroup,
    friendly_host: partyPopper,
    flock_leader: duck,
    trendsetter: starFormation,
    backstage_pass: ticket,
    first_entry: quillInk,
    spark: lightBulb,
    apprentice: paintBrush,
    bookkeeper: notebook,
    all_the_angles: pieChart,
    idea_hunter: idea,
    studio_regular: anvil,
    half_year_plan: calendar,
    visionary: crystalBall,
    year_in_the_books: palette,
    curious_mind: spyglass,
    on_the_record: stopwatch,
    mix_it_up: diceSixFacesFive,
    sampler: gamepad,
    chart_reader: histogram,
    diarist: secretBook,
    variety_pack: cubes,
    data_wizard: wizardStaff,
    all_rounder: puzzle,
    chronicler: hourglass,
    historian: greekTemple,
  }),
);

/** An achievement that the operator added after this release gets a medal. */
export function getAchievementArt(id: string): Art {
  return ART_BY_ID.get(id) ?? medal;
}
