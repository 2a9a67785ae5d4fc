import { Client } from "./client";
import { createWin } from "./match-inputs";
import type {
  Competition,
  CompetitionChanges,
  DuplicationInput,
  Invitation,
  LeaderboardEntry,
  List,
  Match,
  MatchInput,
  Player,
  PlayerChanges,
  PlayerDetail,
  RatingHistory,
  Ratings,
  VoidPreview,
} from "./types";

type Query = Record<string, string>;

/** Calls one competition's routes as the member whose player is `playerId`. */
export class CompetitionClient extends Client {
  readonly path: string;

  constructor(
    { serverUrl, token }: Client,
    readonly competitionId: string,
    readonly playerId: string,
  ) {
    super(serverUrl, token);
    this.path = `/v1/competitions/${competitionId}`;
  }

  /** The same member, calling another server on the same database. */
  connectTo(serverUrl: string): CompetitionClient {
    return new CompetitionClient(
      new Client(serverUrl, this.token),
      this.competitionId,
      this.playerId,
    );
  }

  getCompetition(): Promise<Competition> {
    return this.sendRequest("get", this.path);
  }

  updateCompetition(changes: CompetitionChanges): Promise<Competition> {
    return this.sendRequest("patch", this.path, changes);
  }

  deleteCompetition(): Promise<unknown> {
    return this.sendRequest("delete", this.path);
  }

  async duplicateCompetition(input: DuplicationInput = {}): Promise<CompetitionClient> {
    const copy = await this.sendRequest<Competition>("post", `${this.path}/duplicate`, input);
    return new CompetitionClient(this, copy.id, copy.playerId);
  }

  transferOwnership(playerId: string): Promise<Competition> {
    return this.sendRequest("post", `${this.path}/transfer-ownership`, { playerId });
  }

  leaveCompetition(): Promise<unknown> {
    return this.sendRequest("post", `${this.path}/leave`);
  }

  inviteUser(emailOrUsername: string, playerId?: string): Promise<Invitation> {
    return this.sendRequest("post", `${this.path}/invitations`, { emailOrUsername, playerId });
  }

  listPlayers(): Promise<Player[]> {
    return this.listItems(`${this.path}/players`);
  }

  addPlayer(name: string): Promise<Player> {
    return this.sendRequest("post", `${this.path}/players`, { name });
  }

  getPlayer(playerId: string): Promise<PlayerDetail> {
    return this.sendRequest("get", `${this.path}/players/${playerId}`);
  }

  async getRating(playerId: string): Promise<number> {
    return (await this.getPlayer(playerId)).rating;
  }

  updatePlayer(playerId: string, changes: PlayerChanges): Promise<Player> {
    return this.sendRequest("patch", `${this.path}/players/${playerId}`, changes);
  }

  removePlayer(playerId: string): Promise<Player> {
    return this.sendRequest("post", `${this.path}/players/${playerId}/remove`);
  }

  getRatingHistory(playerId: string, range = "all"): Promise<RatingHistory> {
    return this.sendQuery(`players/${playerId}/rating-history`, { range });
  }

  getLeaderboard(): Promise<LeaderboardEntry[]> {
    return this.listItems(`${this.path}/leaderboard`);
  }

  getRatings(playerIds: string[], query: Query = {}): Promise<Ratings> {
    return this.sendQuery("ratings", { playerIds: playerIds.join(), ...query });
  }

  getMatchPage(query: Query = {}): Promise<List<Match>> {
    return this.sendQuery("matches", query);
  }

  /** Follows the cursor through every page. */
  async listMatches(query: Query = {}): Promise<Match[]> {
    const { items, nextCursor } = await this.getMatchPage(query);
    if (!nextCursor) return items;
    return [...items, ...(await this.listMatches({ ...query, cursor: nextCursor }))];
  }

  getMatch(matchId: string): Promise<Match> {
    return this.sendRequest("get", `${this.path}/matches/${matchId}`);
  }

  submitMatch(input: MatchInput): Promise<Match> {
    return this.sendRequest("post", `${this.path}/matches`, input);
  }

  submitWin(winnerId: string, loserId: string, playedAt?: string): Promise<Match> {
    return this.submitMatch(createWin(winnerId, loserId, playedAt));
  }

  async submitBatch(matches: MatchInput[]): Promise<Match[]> {
    return (await this.sendRequest<List<Match>>("post", `${this.path}/matches/batch`, { matches }))
      .items;
  }

  approveMatch(matchId: string): Promise<Match> {
    return this.sendRequest("post", `${this.path}/matches/${matchId}/approve`);
  }

  rejectMatch(matchId: string): Promise<Match> {
    return this.sendRequest("post", `${this.path}/matches/${matchId}/reject`);
  }

  voidMatch(matchId: string, reason = "Wrong winner"): Promise<Match> {
    return this.sendRequest("post", `${this.path}/matches/${matchId}/void`, { reason });
  }

  correctMatch(matchId: string, match: MatchInput, reason = "Wrong winner"): Promise<Match> {
    return this.sendRequest("post", `${this.path}/matches/${matchId}/correct`, { reason, match });
  }

  getVoidPreview(matchId: string): Promise<VoidPreview> {
    return this.sendRequest("get", `${this.path}/matches/${matchId}/void-preview`);
  }

  private sendQuery<Body>(subpath: string, query: Query): Promise<Body> {
    return this.sendRequest(
      "get",
      `${this.path}/${subpath}?${new URLSearchParams(query).toString()}`,
    );
  }
}
