import {once} from 'node:events';
import {createServer} from 'node:http';
import type {AddressInfo} from 'node:net';
import {setTimeout as sleep} from 'node:timers/promises';
import {gatewayJson, resultBody, type Fault} from './storeServiceFaults';

/** Made up, with the characters that suffer from wrong encoding. */
export const STAND_IN_KEY = 'MadeUpStandInSecret+a/b==';

/** The service's names for the publisher's 39 columns. */
const FIELDS = `bizesId bizesNm brchNm indsLclsCd indsLclsNm indsMclsCd
  indsMclsNm indsSclsCd indsSclsNm ksicCd ksicNm ctprvnCd ctprvnNm signguCd
  signguNm adongCd adongNm ldongCd ldongNm lnoCd plotSctCd plotSctNm lnoMnno
  lnoSlno lnoAdr rdnmCd rdnm bldMnno bldSlno bldMngNo bldNm rdnmAdr oldZipcd
  newZipcd dongNo flrNo hoNo lon lat`.split(/\s+/);
const REGION_COLUMN = FIELDS.indexOf('ctprvnCd');
const LISTS = {
  mega: ['ctprvnCd', 'ctprvnNm'],
  cty: ['signguCd', 'signguNm', 'ctprvnCd'],
  admi: ['adongCd', 'adongNm', 'signguCd'],
};
const CODE_DIGITS = {mega: 2, cty: 5, admi: 8};

export interface Call {
  kind: 'stores' | 'regions';
  /** The area asked for, or the parent of the list ('' for provinces). */
  code: string;
  page: number;
}

export interface StandInOptions {
  /** Stores as 39 cells each; see storeRows. */
  rows: string[][];
  /** Names by code. By default, the regions that the rows name. */
  regions?: Map<string, string>;
  dataMonth?: string;
  latencyMs?: number;
  callsPerSecond?: number;
  /** Nobody knows whether an empty area is result 03, or 00 with no rows. */
  emptyResult?: '03' | '00';
  /** Called for each call; may hold it back, or pick a fault for it. */
  intercept?: (call: Call) => Fault | void | Promise<Fault | void>;
}

export function regionsOfRows(rows: string[][]) {
  const regions = new Map<string, string>();
  for (const row of rows) {
    for (const column of [0, 2, 4].map(offset => REGION_COLUMN + offset)) {
      regions.set(row[column], row[column + 1]);
    }
  }
  return regions;
}

/**
 * A stand-in for the public store service on a loopback port, made from its
 * guide and other people's recordings. Change its fields to change the service.
 */
export async function startStandIn(options: StandInOptions) {
  let accepted: number[] = [];

  function envelope(items: object[], header = {}, body = {}) {
    return items.length === 0 && standIn.emptyResult === '03'
      ? resultBody('03', 'NODATA_ERROR')
      : JSON.stringify({
          header: {...header, resultCode: '00', resultMsg: 'NORMAL SERVICE'},
          body: {items, ...body},
        });
  }

  function stores(query: Record<string, string>) {
    const column = FIELDS.indexOf(query.divId);
    const rows = standIn.rows.filter(row => row[column] === query.key);
    const numOfRows = Math.min(Number(query.numOfRows), 1000);
    const pageNo = Number(query.pageNo);
    return envelope(
      rows
        .slice((pageNo - 1) * numOfRows, pageNo * numOfRows)
        .map(row =>
          Object.fromEntries(FIELDS.map((name, i) => [name, row[i]])),
        ),
      {stdrYm: standIn.dataMonth},
      {numOfRows, pageNo, totalCount: rows.length},
    );
  }

  function regions({catId}: Record<string, string>, parent: string) {
    const [codeField, nameField] = LISTS[catId];
    return envelope(
      [...standIn.regions]
        .filter(([code]) => code.length === CODE_DIGITS[catId])
        .filter(([code]) => code.startsWith(parent))
        .map(([code, name]) => ({[codeField]: code, [nameField]: name})),
    );
  }

  const server = createServer(async (request, response) => {
    const url = new URL(request.url ?? '', 'http://127.0.0.1');
    const query = Object.fromEntries(url.searchParams);
    const call: Call = url.pathname.endsWith('/sdsc2/storeListInDong')
      ? {kind: 'stores', code: query.key, page: Number(query.pageNo)}
      : {kind: 'regions', code: query[LISTS[query.catId]?.[2]] ?? '', page: 1};
    standIn.calls.push(call);
    if (query.serviceKey !== STAND_IN_KEY) {
      return gatewayJson(403, '30')(response, '');
    }
    if (call.kind === 'regions' && !url.pathname.endsWith('/sdsc2/baroApi')) {
      return gatewayJson(400, '12')(response, '');
    }
    const now = performance.now();
    accepted = accepted.filter(at => at > now - 1000);
    if (accepted.length >= standIn.callsPerSecond) {
      standIn.throttled += 1;
      return gatewayJson(429, '23')(response, '');
    }
    accepted.push(now);
    const due = sleep(standIn.latencyMs);
    const fault = await standIn.intercept?.(call);
    const body =
      call.kind === 'stores' ? stores(query) : regions(query, call.code);
    await due;
    response.setHeader('content-type', 'application/json;charset=UTF-8');
    return fault ? fault(response, body) : response.end(body);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const {port} = server.address() as AddressInfo;

  const standIn = {
    regions: regionsOfRows(options.rows),
    dataMonth: '202603',
    latencyMs: 0,
    callsPerSecond: Infinity,
    emptyResult: '03',
    ...options,
    calls: [] as Call[],
    throttled: 0,
    /** The settings that point a server at this stand-in. */
    env: {
      STORE_API_URL: `http://127.0.0.1:${port}/sdsc2`,
      STORE_API_KEY: STAND_IN_KEY,
    },
    /** The pages asked for of one dong or district, in rising order. */
    pagesOf: (code: string): number[] =>
      standIn.calls
        .filter(call => call.kind === 'stores' && call.code === code)
        .map(call => call.page)
        .sort((a, b) => a - b),
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
  return standIn;
}
