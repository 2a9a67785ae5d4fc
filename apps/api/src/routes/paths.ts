export const COMPETITION_PATH = "/v1/competitions/{competitionId}";
export const PLAYER_PATH = `${COMPETITION_PATH}/players/{playerId}`;
export const MATCH_PATH = `${COMPETITION_PATH}/matches/{matchId}`;
export const INVITATION_PATH = "/v1/invitations/{invitationId}";
