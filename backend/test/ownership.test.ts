import { beforeAll, expect, test } from 'vitest';
import { Contributions } from '../dist/common/contributions/contributions.service.js';
import { PersonalData } from '../dist/common/contributions/personal-data.js';
import { serverForFile } from './support/index.js';
import { createFullAccount } from './support/own-data.js';

const server = serverForFile();

let owner, friend, resources;

beforeAll(async () => {
  const fixture = await createFullAccount(server);
  ({ owner, friend } = fixture);
  const { ownerContent, bystander } = fixture;
  resources = {
    ...ownerContent,
    member: bystander,
    device: (await owner.all('/account/devices'))[0],
    // The fixture's comment is under the friend's post, where the friend may remove it.
    comment: await owner.post(`/posts/${ownerContent.post.id}/comments`, { text: 'Thanks' }),
  };
});

const exportOwnerData = () =>
  Promise.all(
    server.app
      .get(Contributions)
      .of(PersonalData)
      .map((data) => data.export(owner.id)),
  );

test.for([
  ['DELETE /posts/:post', 403],
  ['DELETE /comments/:comment', 403],
  ['DELETE /messages/:message', 403],
  ['PATCH /listings/:listing', 403, { priceMinor: 1 }],
  ['DELETE /listings/:listing', 403],
  ['PATCH /events/:event', 403, { title: 'Renamed' }],
  ['POST /events/:event/cancel', 403, {}],
  ['DELETE /events/:event/participants/:member', 403],
  ['DELETE /events/:event', 403],
  ['PATCH /venues/:venue', 403, { name: 'Renamed' }],
  ['DELETE /venues/:venue', 403],
  ['PATCH /teams/:team', 403, { name: 'Renamed' }],
  ['DELETE /teams/:team/members/:member', 403],
  ['DELETE /teams/:team', 403],
  ['PATCH /businesses/:business', 403, { name: 'Renamed' }],
  ['DELETE /businesses/:business', 403],
  ['PATCH /practice-sessions/:practice', 404, { minutes: 1 }],
  ['DELETE /practice-sessions/:practice', 404],
  ['DELETE /account/devices/:device', 404],
])(
  '%s from a teammate gets %i and leaves the owner’s data unchanged',
  async ([route, expectedStatus, body]) => {
    const [method, pattern] = route.split(' ');
    const path = pattern.replace(/:(\w+)/g, (_, name) => resources[name].id);
    const dataBefore = await exportOwnerData();

    expect(await friend.status(method, path, body)).toBe(expectedStatus);
    expect(await exportOwnerData()).toEqual(dataBefore);
  },
);
