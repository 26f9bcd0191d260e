import type {ServerResponse} from 'node:http';

/** Answers one call in place of the stand-in; `body` is the right answer. */
export type Fault = (response: ServerResponse, body: string) => void;

export const answer =
  (status: number, text: string, headers = {}): Fault =>
  response =>
    response.writeHead(status, headers).end(text);

export const resultBody = (resultCode: string, resultMsg: string) =>
  JSON.stringify({header: {resultCode, resultMsg}, body: {}});

export const gatewayJson = (status: number, returnReasonCode: string) =>
  answer(
    status,
    JSON.stringify({
      OpenAPI_ServiceResponse: {
        cmmMsgHeader: {errMsg: 'SERVICE ERROR', returnReasonCode},
      },
    }),
  );

const gatewayXml = (status: number, code: string) =>
  answer(
    status,
    `<OpenAPI_ServiceResponse>\n\t<cmmMsgHeader>\n\t\t<errMsg>SERVICE ERROR</errMsg>\n\t\t<returnReasonCode>${code}</returnReasonCode>\n\t</cmmMsgHeader>\n</OpenAPI_ServiceResponse>`,
  );

/** Sends the right answer after changing it. */
export const altered =
  (change: (envelope: any) => void): Fault =>
  (response, body) => {
    const envelope = JSON.parse(body);
    change(envelope);
    response.end(JSON.stringify(envelope));
  };

export const stall: Fault = () => {};
export const noData = answer(200, resultBody('03', 'NODATA_ERROR'));

/** Faults that a retry may get past. */
export const PASSING_FAULTS: Record<string, Fault> = {
  'reason 01 as XML with HTTP 200': gatewayXml(200, '01'),
  'reason 04 as JSON': gatewayJson(500, '04'),
  'reason 05 as XML': gatewayXml(504, '05'),
  'reason 23 as JSON': gatewayJson(429, '23'),
  'reason 23 as XML with HTTP 200': gatewayXml(200, '23'),
  'a rate limit in plain text': answer(429, 'API rate limit exceeded'),
  'a backend error in plain text': answer(
    502,
    'Error forwarding request to backend server',
  ),
  'an empty body': answer(200, ''),
  'an error page that quotes the address': response =>
    response.writeHead(500).end(`<html>No ${response.req.url}</html>`),
  'no answer at all': stall,
  'an answer that stalls half way': (response, body) =>
    response.write(body.slice(0, 200)),
  'a dropped connection': (response, body) =>
    response.write(body.slice(0, 200), () => response.destroy()),
  'a cut-off answer': (response, body) => response.end(body.slice(0, -50)),
  'rows with no data month': altered(({header}) => delete header.stdrYm),
  'rows with no total': altered(({body}) => delete body.totalCount),
  'a row with no type': altered(({body}) => (body.items[0].indsSclsCd = '')),
};

/** Answers that look good, but do not add up with the other pages. */
export const MISMATCHES: Record<string, Fault> = {
  'a short page': altered(({body}) => body.items.pop()),
  'a repeated store': altered(({body}) => (body.items[1] = body.items[0])),
  'a total that moved': altered(({body}) => (body.totalCount += 1)),
  'another data month': altered(({header}) => (header.stdrYm = '209912')),
  'no data in mid-run': noData,
  'no rows in mid-run': altered(({body}) => (body.items = [])),
  "another dong's store": altered(
    ({body}) => (body.items[0].adongCd = '11110515'),
  ),
};

export const QUOTA_FAULTS: Record<string, Fault> = {
  'reason 22 as JSON': gatewayJson(429, '22'),
  'reason 22 as XML with HTTP 200': gatewayXml(200, '22'),
  'a spent quota in plain text': answer(429, 'API token quota exceeded'),
};

/** Faults that only the operator can mend. */
export const OPERATOR_FAULTS: Record<string, Fault> = {
  'result 10': answer(200, resultBody('10', 'INVALID_REQUEST_PARAMETER_ERROR')),
  'result 11': answer(200, resultBody('11', 'NO_MANDATORY_PARAMETERS_ERROR')),
  'reason 12': gatewayXml(200, '12'),
  'reason 20': gatewayJson(401, '20'),
  'reason 29': gatewayJson(403, '29'),
  'reason 30': gatewayJson(403, '30'),
  'reason 30 as XML with HTTP 200': gatewayXml(200, '30'),
  'reason 31': gatewayXml(403, '31'),
  Unauthorized: answer(401, 'Unauthorized'),
  Forbidden: answer(403, 'Forbidden'),
  'a redirect': answer(302, '', {location: '/elsewhere'}),
};
