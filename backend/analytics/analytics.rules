match /organisations/{orgId} {
  match /days/{day} {
    allow read: if isAdminOf(orgId);
  }

  match /lastActive/{uid} {
    allow read: if isAdminOf(orgId);
  }
}
