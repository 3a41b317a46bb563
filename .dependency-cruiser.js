// The import rule. Only values count: an import of types alone leaves nothing in the built code.
import {readdirSync} from 'node:fs';

/**
 * Each folder's sub-folders, from the top layer down. One may import only those after it.
 * One that isn't listed stands on top, so no sibling may import it.
 */
const LAYERS = {
  'core/src': 'api rules',
  'server/src': 'entry features geo platform',
  'server/src/entry': 'cli operator demo stand-in production',
  'server/src/features':
    'moderation alerts pricing search ratings previews reminders chat rides payments notices places members',
  'server/src/features/rides': 'payouts bookings trips states cars',
  'server/src/features/members': 'blocks accounts profiles schools',
  'server/src/geo': 'search places roads loading',
  'server/src/platform': 'http mail deadlines db',
  'app/src':
    'startup navigation screens push payments components hooks routes format api store device theme i18n assets',
  'app/src/screens': 'drive find trips booking chat trip profile payouts notices safety',
  'app/src/screens/drive': 'post posted price demand road',
  'app/src/components':
    'places map seats person ride lists forms dialogs page feedback buttons basics',
};

const foldersIn = parent =>
  readdirSync(parent, {withFileTypes: true})
    .filter(entry => entry.isDirectory())
    .map(entry => entry.name);

function layerRules(parent) {
  const order = LAYERS[parent]?.split(' ') ?? [];
  return foldersIn(parent).flatMap(name => [
    {
      name: 'layers',
      from: {path: `^${parent}/${name}/`},
      to: {
        path: `^${parent}/[^/]+/`,
        pathNot: [name, ...order.slice(order.indexOf(name) + 1)].map(to => `^${parent}/${to}/`),
      },
    },
    ...layerRules(`${parent}/${name}`),
  ]);
}

const rules = [
  ...['core/src', 'server/src', 'app/src'].flatMap(layerRules),
  {name: 'no-cycles', from: {}, to: {circular: true}},
  {
    name: 'features-meet-at-their-index',
    from: {path: '^server/src/features/([^/]+)/'},
    to: {
      path: '^server/src/features/',
      pathNot: ['^server/src/features/$1/', '^server/src/features/[^/]+/index\\.ts$'],
    },
  },
  {name: 'no-test-support-in-source', from: {path: '/src/'}, to: {path: '^(server|app)/test/'}},
];

export default {
  forbidden: rules.map(rule => ({...rule, severity: 'error'})),
  options: {
    includeOnly: '^(core|server|app)/(src|test)/',
    exclude: '\\.test\\.tsx?$',
    skipAnalysisNotInRules: true,
  },
};
