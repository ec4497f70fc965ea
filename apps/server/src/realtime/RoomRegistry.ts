/** Tracks which connections of this replica are in which rooms. */
export class RoomRegistry<Connection> {
  private readonly connectionsByRoom = new Map<string, Set<Connection>>();
  private readonly roomsByConnection = new Map<Connection, string[]>();

  setRooms(connection: Connection, roomNames: string[]): void {
    this.removeConnection(connection);
    this.roomsByConnection.set(connection, roomNames);
    for (const roomName of roomNames) {
      const connections = this.connectionsByRoom.get(roomName) ?? new Set();
      this.connectionsByRoom.set(roomName, connections.add(connection));
    }
  }

  removeConnection(connection: Connection): void {
    for (const roomName of this.roomsByConnection.get(connection) ?? []) {
      const connections = this.connectionsByRoom.get(roomName);
      connections?.delete(connection);
      if (connections?.size === 0) this.connectionsByRoom.delete(roomName);
    }
    this.roomsByConnection.delete(connection);
  }

  getConnections(roomName: string): Connection[] {
    return [...(this.connectionsByRoom.get(roomName) ?? [])];
  }

  getAllConnections(): Connection[] {
    return [...this.roomsByConnection.keys()];
  }
}
