<a href="{{ url }}" style="display:inline-block;padding:14px 22px;border-radius:10px;background:#FF6B00;color:#0A0D12;font-weight:700;text-decoration:none">{{ label }}</a>
